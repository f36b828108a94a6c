import { expandEntry } from '../expandEntry';
import { FAULT_TABLE } from '../table';
import { findCodes } from './findCodes';

const TEXT_FIELDS = ['title', 'explanation', 'advice'] as const;

// Vocabulary of J1939 parameter names that drivers do not use.
const J1939_TERM =
  /\b(aftertreatment|particulate|differential pressure|manifold|metering rail|actuator|solenoid|potential|conversion efficiency|inducement|derate|source address|yaw|J1939|SPN|FMI|PGN|DPF|SCR|DOC|ECU|ECM|ASR|VGT|VDC)\b|#\d/i;

describe('the fault table', () => {
  it('has no duplicate key', () => {
    const keys = FAULT_TABLE.flatMap(expandEntry).map(({ spn, fmi }) => `${spn}/${fmi}`);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('has a general entry for every SPN', () => {
    const generalEntries = FAULT_TABLE.filter(({ fmis }) => fmis === null);
    const generalSpns = new Set(generalEntries.flatMap(({ spns }) => spns));

    expect(findCodes(FAULT_TABLE, ({ spn }) => !generalSpns.has(spn))).toEqual([]);
  });

  it('has no entry that matches no code', () => {
    expect(FAULT_TABLE.filter((entry) => expandEntry(entry).length === 0)).toEqual([]);
  });

  it('has only standard SPNs', () => {
    expect(findCodes(FAULT_TABLE, ({ spn }) => spn < 1 || spn > 8999)).toEqual([]);
  });

  it('has only FMIs from 0 to 31', () => {
    expect(findCodes(FAULT_TABLE, ({ fmi }) => fmi !== null && (fmi < 0 || fmi > 31))).toEqual([]);
  });

  it('has no title over 40 characters', () => {
    expect(findCodes(FAULT_TABLE, ({ title }) => title.length > 40)).toEqual([]);
  });

  it.each(TEXT_FIELDS)('has no empty %s', (field) => {
    expect(findCodes(FAULT_TABLE, (description) => description[field].trim() === '')).toEqual([]);
  });

  it.each(TEXT_FIELDS)('has no J1939 parameter name in any %s', (field) => {
    expect(findCodes(FAULT_TABLE, (description) => J1939_TERM.test(description[field]))).toEqual(
      [],
    );
  });

  it('ends every explanation with a period, so that the FMI sentence can follow', () => {
    expect(findCodes(FAULT_TABLE, ({ explanation }) => !explanation.endsWith('.'))).toEqual([]);
  });
});
