import type { MetricName } from '@cabsight/contract';

import type { Position } from '@/lib/position';

export interface TroubleCode {
  spn: number;
  fmi: number;
  sourceAddress: number;
  /** The controller's occurrence count; null if absent or unknown. */
  occurrenceCount: number | null;
}

/** A validated frame from the assigned gateway. */
export interface Frame {
  /** The phone's clock at receipt. */
  receivedAtMs: number;
  /** The plausible values only. */
  metrics: Partial<Record<MetricName, number>>;
  position: Position | null;
  /** Null if the frame has no `dtc` list. "No fault" markers are removed. */
  troubleCodes: TroubleCode[] | null;
}

/** False for a frame that only shows that the gateway is alive, as with the ignition off. */
export function hasEngineData(frame: Frame): boolean {
  return frame.troubleCodes !== null || Object.keys(frame.metrics).length > 0;
}
