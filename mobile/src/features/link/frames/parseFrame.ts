import { MAX_FMI, MAX_SOURCE_ADDRESS, MAX_SPN } from '@cabsight/contract';

import type { Position } from '@/lib/position';

import type { Frame, TroubleCode } from './frame';
import type { JsonObject } from './FrameDecoder';
import { parseMetrics } from './parseMetrics';

const ENGINE_SOURCE_ADDRESS = 0;

/** The count has 7 bits, and 127 means unknown. */
const MAX_OCCURRENCE_COUNT = 126;

function isNumberInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return Number.isInteger(value) && isNumberInRange(value, min, max);
}

function parsePosition({ lat, lon }: JsonObject): Position | null {
  if (!isNumberInRange(lat, -90, 90) || !isNumberInRange(lon, -180, 180)) return null;
  // A receiver without a fix reports 0,0.
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

function parseTroubleCode(entry: unknown): TroubleCode | null {
  if (typeof entry !== 'object' || entry === null) return null;

  const { spn, fmi, sa, oc } = entry as JsonObject;
  // SPN 0 and MAX_SPN mean "no fault".
  if (!isIntegerInRange(spn, 1, MAX_SPN - 1) || !isIntegerInRange(fmi, 0, MAX_FMI)) return null;
  return {
    spn,
    fmi,
    sourceAddress: isIntegerInRange(sa, 0, MAX_SOURCE_ADDRESS) ? sa : ENGINE_SOURCE_ADDRESS,
    occurrenceCount: isIntegerInRange(oc, 0, MAX_OCCURRENCE_COUNT) ? oc : null,
  };
}

function parseTroubleCodes({ dtc }: JsonObject): TroubleCode[] | null {
  if (!Array.isArray(dtc)) return null;
  return dtc.map(parseTroubleCode).filter((code) => code !== null);
}

/** Returns null for another gateway's frame. An invalid field costs only that field. */
export function parseFrame(
  fields: JsonObject,
  gatewayId: string,
  receivedAtMs: number,
): Frame | null {
  if (fields.gw !== gatewayId) return null;
  return {
    receivedAtMs,
    metrics: parseMetrics(fields),
    position: parsePosition(fields),
    troubleCodes: parseTroubleCodes(fields),
  };
}
