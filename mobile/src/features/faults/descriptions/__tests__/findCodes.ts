import { expandEntry } from '../expandEntry';
import type { FaultDescription, FaultTableEntry } from '../faultDescription';

/** Lists the matching codes as `spn/fmi`, so that a failed assertion names the entries to fix. */
export function findCodes(
  entries: readonly FaultTableEntry[],
  isMatch: (description: FaultDescription) => boolean,
): string[] {
  return entries
    .flatMap(expandEntry)
    .filter(isMatch)
    .map(({ spn, fmi }) => `${spn}/${fmi}`);
}
