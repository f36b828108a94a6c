import { findViolations } from '../findViolations';

const PRODUCTION_SOURCES = [
  '/mobile/index.ts',
  '/contract/src/auth.ts',
  '/node_modules/a/dev/fake.js',
];

it('accepts a bundle of production sources and libraries', () => {
  expect(findViolations('var a = 1;', PRODUCTION_SOURCES)).toEqual([]);
});

it.each([
  '/dev/seedData.ts',
  '/tests/support/TestApp.ts',
  '/server/src/app.ts',
  '/mobile/src/services/gateway/__tests__/builders.ts',
  '/mobile/src/services/gateway/FakeGateway.ts',
])('reports the source %s', (path) => {
  expect(findViolations('', [...PRODUCTION_SOURCES, path])).toEqual([`includes ${path}`]);
});

it.each(['northstar', 'driver1', 'driver2', 'cabsight-dev'])(
  'reports the test login value %s',
  (value) => {
    expect(findViolations(`var a = '${value}';`, PRODUCTION_SOURCES)).toEqual([
      `contains "${value}"`,
    ]);
  },
);

it('reports a source map without the production entry', () => {
  expect(findViolations('', ['index.ts'])).toEqual(['lacks the production entry']);
});
