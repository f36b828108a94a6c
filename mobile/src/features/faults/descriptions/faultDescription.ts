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
