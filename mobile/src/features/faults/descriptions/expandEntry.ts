import type { FaultDescription, FaultTableEntry } from './faultDescription';

/** Returns one description for each combination of the entry's SPNs and FMIs. */
export function expandEntry({ spns, fmis, ...content }: FaultTableEntry): FaultDescription[] {
  const fmiKeys = fmis ?? [null];
  return spns.flatMap((spn) => fmiKeys.map((fmi) => ({ spn, fmi, ...content })));
}
