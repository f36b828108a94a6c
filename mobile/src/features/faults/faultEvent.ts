import type { Metrics } from '@cabsight/contract';

import type { Position } from '@/lib/position';

import type { Severity } from './descriptions/faultDescription';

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
export function compareBySeverity(left: FaultEvent, right: FaultEvent): number {
  const rankDifference = SEVERITY_RANKS[left.severity] - SEVERITY_RANKS[right.severity];
  return rankDifference || right.firstSeen - left.firstSeen;
}
