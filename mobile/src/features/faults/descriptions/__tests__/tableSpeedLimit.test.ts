import { describeFault } from '../describeFault';
import { FAULT_TABLE } from '../table';
import { DEF_FAULTS } from '../table/def';
import { findCodes } from './findCodes';

const DERATE_CODES = [
  [1569, 31],
  [5246, 15],
  [5246, 16],
];

describe('DEF fault advice', () => {
  it('never tells the driver to stop the engine, which can apply the speed limit', () => {
    const shutdownInstruction = /\b(shut|switch|turn|key)( \w+){0,2} (off|down)\b|stop the engine/i;

    expect(findCodes(DEF_FAULTS, ({ advice }) => shutdownInstruction.test(advice))).toEqual([]);
  });

  it.each(['lose power', '5 mph'])('always contains the warning "%s"', (warning) => {
    expect(findCodes(DEF_FAULTS, ({ advice }) => !advice.includes(warning))).toEqual([]);
  });
});

describe('speed limit advice', () => {
  it('names a restart as a trigger wherever it mentions 5 mph', () => {
    const codes = findCodes(
      FAULT_TABLE,
      ({ advice }) => advice.includes('5 mph') && !advice.includes('restart'),
    );

    expect(codes).toEqual([]);
  });

  it.each(DERATE_CODES)('directs %i/%i to a location where the truck can stay', (spn, fmi) => {
    expect(describeFault(spn, fmi).advice).toContain('truck stop or shop');
  });

  it.each(DERATE_CODES)('keeps the engine running for %i/%i', (spn, fmi) => {
    expect(describeFault(spn, fmi).advice).toMatch(/leave the engine running/i);
  });

  it('gives a concurrent shutdown instruction precedence over 5246/0', () => {
    expect(describeFault(5246, 0).advice).toContain('unless another fault says otherwise');
  });
});
