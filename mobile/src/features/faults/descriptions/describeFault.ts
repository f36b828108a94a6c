import { i18n, translate } from '@/i18n';

import type { FaultDescription } from './faultDescription';
import { FAULT_TABLE } from './table';

function getEntryKey(spn: number, fmi: number | null): string {
  return `${spn}.${fmi ?? 'general'}`;
}

const entriesByKey = new Map(
  FAULT_TABLE.map((entry) => [getEntryKey(entry.spn, entry.fmi), entry]),
);

/** The table holds the English text; a locale overrides it under `faultCodes.entries`. */
function translateEntry(entry: FaultDescription): FaultDescription {
  const scope = `faultCodes.entries.${getEntryKey(entry.spn, entry.fmi)}`;
  return {
    ...entry,
    title: i18n.t(`${scope}.title`, { defaultValue: entry.title }),
    explanation: i18n.t(`${scope}.explanation`, { defaultValue: entry.explanation }),
    advice: i18n.t(`${scope}.advice`, { defaultValue: entry.advice }),
  };
}

function describeFailureMode(fmi: number): string {
  return i18n.t(`faultCodes.failureModes.${fmi}`, {
    defaultValue: translate('faultCodes.otherFailureMode'),
  });
}

/** Looks up the exact pair, then the SPN's general entry, then falls back to "unrecognized". */
export function describeFault(spn: number, fmi: number): FaultDescription {
  const exactEntry = entriesByKey.get(getEntryKey(spn, fmi));
  if (exactEntry) {
    return translateEntry(exactEntry);
  }

  const generalEntry = entriesByKey.get(getEntryKey(spn, null));
  if (generalEntry) {
    const description = translateEntry(generalEntry);
    return {
      ...description,
      explanation: `${description.explanation} ${describeFailureMode(fmi)}`,
    };
  }

  return {
    spn,
    fmi,
    severity: 'warning',
    title: translate('faultCodes.unrecognizedTitle'),
    explanation: translate('faultCodes.unrecognizedExplanation'),
    advice: translate('faultCodes.unrecognizedAdvice'),
  };
}
