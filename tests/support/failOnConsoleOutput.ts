import { format } from 'node:util';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
let unexpectedMessages = [];

beforeEach(() => {
  unexpectedMessages = [];
  console.warn = (...values) => unexpectedMessages.push(format(...values));
  console.error = (...values) => unexpectedMessages.push(format(...values));
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
