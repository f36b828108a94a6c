import { describeFault } from '../describeFault';
import { FAULT_TABLE } from '../table';
import { findCodes } from './findCodes';

describe('hazard warnings', () => {
  it.each([
    { phrase: 'shut itself down first', warning: 'steering heavy' },
    { phrase: 'Watch the coolant temperature, pull over', warning: 'Never open the coolant cap' },
    { phrase: 'If it does not cool, pull over', warning: 'Never open the coolant cap' },
    { phrase: 'smell or see fuel', warning: 'Never feel for a leak' },
    { phrase: 'brakes gently at', warning: 'At the next safe place' },
  ])('accompany "$phrase" with "$warning"', ({ phrase, warning }) => {
    const entries = FAULT_TABLE.filter(({ advice }) => advice.includes(phrase));

    expect(entries).not.toEqual([]);
    expect(findCodes(entries, ({ advice }) => !advice.includes(warning))).toEqual([]);
  });

  it.each(['dry grass', 'emergency services'])('include "%s" for every fire risk', (warning) => {
    const codes = findCodes(
      FAULT_TABLE,
      ({ explanation, advice }) => /\bfire\b/.test(explanation) && !advice.includes(warning),
    );

    expect(codes).toEqual([]);
  });

  it('mention going under the truck only to forbid it', () => {
    const underInstruction = /(?<!not )(look|check|get|go|crawl) (under|beneath)/i;

    expect(findCodes(FAULT_TABLE, ({ advice }) => underInstruction.test(advice))).toEqual([]);
  });

  it.each([
    [100, 18],
    [101, 16],
    [105, 16],
    [110, 16],
    [111, 18],
    [175, 16],
    [3251, 16],
    [3719, 16],
  ])('announce the shutdown that can follow %i/%i', (spn, fmi) => {
    expect(describeFault(spn, fmi).advice).toContain('shut itself down');
  });

  it.each([98, 100, 1208])('restrict restarting without oil for %i/1', (spn) => {
    expect(describeFault(spn, 1).advice).toContain('Restart only to get out of danger');
  });

  // Setting the parking brake can isolate a leak, so the pressure recovers while the leak remains.
  it.each([37, 117, 118])('keep the truck parked after the air recovers from %i/1', (spn) => {
    expect(describeFault(spn, 1).advice).toContain('even if it builds again');
  });

  it('keep the driver in the seat when the parking brake slips', () => {
    expect(describeFault(619, 7).advice).toContain('stay in the seat');
  });

  it('stop a truck with a worn-out brake lining before a downgrade', () => {
    expect(describeFault(1099, 1).advice).toContain('before any long downgrade');
  });

  it.each([0, 16])('keep the truck in gear during a downhill overspeed with FMI %i', (fmi) => {
    expect(describeFault(190, fmi).advice).toContain('stay in gear');
  });
});
