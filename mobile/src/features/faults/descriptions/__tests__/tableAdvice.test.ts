import { describeFault } from '../describeFault';
import { FAULT_TABLE } from '../table';
import { findCodes } from './findCodes';

const STOP_INSTRUCTION = /as soon as it is safe|to a safe place/;

describe('fault advice', () => {
  it('tells the driver to stop for every critical fault', () => {
    const codes = findCodes(
      FAULT_TABLE,
      ({ severity, advice }) => severity === 'critical' && !STOP_INSTRUCTION.test(advice),
    );

    expect(codes).toEqual([]);
  });

  it('demands an immediate stop only for a critical fault', () => {
    const codes = findCodes(
      FAULT_TABLE,
      ({ severity, advice }) => severity !== 'critical' && STOP_INSTRUCTION.test(advice),
    );

    expect(codes).toEqual([]);
  });

  it('never mentions hard braking', () => {
    const hardBraking = /brak\w+ (hard|sharply|suddenly)|hard brak|slam|stop (now|immediately)/i;

    expect(findCodes(FAULT_TABLE, ({ advice }) => hardBraking.test(advice))).toEqual([]);
  });

  it('mentions opening the cooling system only to forbid it', () => {
    const openInstruction = /(?<!never )(open|remove|loosen) the (coolant|radiator|cooling)/i;

    expect(findCodes(FAULT_TABLE, ({ advice }) => openInstruction.test(advice))).toEqual([]);
  });

  it.each([
    [109, 1],
    [110, 0],
    [110, 16],
    [111, 1],
    [111, 3],
    [111, 17],
    [111, 18],
  ])('forbids opening a hot cooling system for %i/%i', (spn, fmi) => {
    expect(describeFault(spn, fmi).advice).toContain(
      'Never open the coolant cap while the engine is hot.',
    );
  });

  it('warns of dry grass wherever it asks for a parked regeneration', () => {
    const codes = findCodes(
      FAULT_TABLE,
      ({ advice }) => advice.includes('parked regen') && !advice.includes('dry grass'),
    );

    expect(codes).toEqual([]);
  });

  it.each([173, 3242, 3246, 3251, 3719, 4363])('warns of dry grass for %i/0', (spn) => {
    expect(describeFault(spn, 0).advice).toContain('dry grass');
  });

  it.each([3251, 3719])('forbids regenerating an overloaded filter for %i/0', (spn) => {
    expect(describeFault(spn, 0).advice).toContain('Do not start a regen.');
  });

  it.each([
    [100, 1],
    [110, 16],
    [1569, 31],
    [1761, 18],
    [3719, 16],
    [5246, 15],
  ])('warns of power loss for %i/%i', (spn, fmi) => {
    expect(describeFault(spn, fmi).advice).toContain('lose power');
  });

  it('promises no time or distance', () => {
    const timeOrDistance =
      /(\d+|an?|one|two|ten|within) (second|minute|hour|mile|kilometer|km(?!\/h))/i;

    const codes = findCodes(FAULT_TABLE, ({ explanation, advice }) =>
      timeOrDistance.test(`${explanation} ${advice}`),
    );

    expect(codes).toEqual([]);
  });
});
