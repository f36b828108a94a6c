import type { Metrics } from '@cabsight/contract';

import type { Position } from '@/lib/position';

import type { Severity } from './descriptions/faultDescription';

/** The J1939 pair that identifies a fault: the component (SPN) and its failure mode (FMI). */
export interface FaultCode {
  spn: number;
  fmi: number;
}

/** The truck at the moment a fault began. It names the truck, since the assignment can change. */
export interface FreezeFrame {
  unitNumber: string;
  vin: string;
  metrics: Metrics;
  position: Position | null;
}

export interface FaultEvent extends FaultCode {
  id: string;
  truckId: string;
  sourceAddress: number;
  state: 'active' | 'cleared';
  firstSeen: number;
  lastSeen: number;
  clearedAt: number | null;
  occurrences: number;
  freezeFrame: FreezeFrame | null;
  /** The table's severity, or critical once a push message has reported the fault. */
  severity: Severity;
  /** True while only a push message has reported the fault. Such a fault is never uploaded. */
  isPushOnly: boolean;
}

const SEVERITY_RANKS: Record<Severity, number> = { critical: 0, warning: 1, info: 2 };

export function formatCodeKey({ spn, fmi }: FaultCode): string {
  return `${spn}:${fmi}`;
}

/** Sorts the most severe fault first, and the newest first within a severity. */
export function compareBySeverity(first: FaultEvent, second: FaultEvent): number {
  const rankDifference = SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity];
  return rankDifference || second.firstSeen - first.firstSeen;
}
