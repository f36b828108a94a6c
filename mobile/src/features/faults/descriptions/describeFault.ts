import { i18n, formatMessage } from '@/i18n';

import { expandEntry } from './expandEntry';
import type { FaultDescription } from './faultDescription';
import { FAULT_TABLE } from './table';

function formatEntryKey(spn: number, fmi: number | null): string {
  return `${spn}.${fmi ?? 'general'}`;
}

const descriptionsByKey = new Map(
  FAULT_TABLE.flatMap(expandEntry).map((description) => [
    formatEntryKey(description.spn, description.fmi),
    description,
  ]),
);

/** The table holds the English text; a locale overrides it under `faultCodes.entries`. */
function translateDescription(description: FaultDescription): FaultDescription {
  const scope = `faultCodes.entries.${formatEntryKey(description.spn, description.fmi)}`;
  return {
    ...description,
    title: i18n.t(`${scope}.title`, { defaultValue: description.title }),
    explanation: i18n.t(`${scope}.explanation`, { defaultValue: description.explanation }),
    advice: i18n.t(`${scope}.advice`, { defaultValue: description.advice }),
  };
}

function describeFailureMode(fmi: number): string {
  return i18n.t(`faultCodes.failureModes.${fmi}`, {
    defaultValue: formatMessage('faultCodes.otherFailureMode'),
  });
}

/** Looks up the exact pair, then the SPN's general entry, then falls back to "unrecognized". */
export function describeFault(spn: number, fmi: number): FaultDescription {
  const exactMatch = descriptionsByKey.get(formatEntryKey(spn, fmi));
  if (exactMatch) {
    return translateDescription(exactMatch);
  }

  const generalMatch = descriptionsByKey.get(formatEntryKey(spn, null));
  if (generalMatch) {
    const description = translateDescription(generalMatch);
    return {
      ...description,
      explanation: `${description.explanation} ${describeFailureMode(fmi)}`,
    };
  }

  return {
    spn,
    fmi,
    severity: 'warning',
    title: formatMessage('faultCodes.unrecognizedTitle'),
    explanation: formatMessage('faultCodes.unrecognizedExplanation'),
    advice: formatMessage('faultCodes.unrecognizedAdvice'),
  };
}
