import { describeController } from '../describeController';

describe('describeController', () => {
  it.each([
    [0, 'Engine'],
    [3, 'Transmission'],
    [11, 'Brakes'],
    [49, 'Cab computer'],
    [61, 'Exhaust and DEF system'],
  ])('names source address %i "%s"', (sourceAddress, expectedName) => {
    expect(describeController(sourceAddress)).toBe(expectedName);
  });

  it('includes the number of an unlisted source address', () => {
    expect(describeController(140)).toBe('Truck computer 140');
  });
});
