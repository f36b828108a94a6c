/** critical: stop as soon as it is safe. warning: have it checked today. info: mention it. */
export type Severity = 'info' | 'warning' | 'critical';

export interface FaultDescription {
  /** J1939 suspect parameter number: the component or measurement that failed. */
  spn: number;
  /** J1939 failure mode identifier. `null` marks the general entry, which matches any FMI. */
  fmi: number | null;
  title: string;
  explanation: string;
  advice: string;
  severity: Severity;
}

/** One text of the bundled table. It applies to every combination of its `spns` and `fmis`. */
export interface FaultTableEntry extends Omit<FaultDescription, 'spn' | 'fmi'> {
  spns: readonly number[];
  /** `null` makes this the general entry of each SPN. */
  fmis: readonly number[] | null;
}
