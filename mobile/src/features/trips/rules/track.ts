import { getDistanceKm, isSamePosition } from '@/features/location/geometry';
import type { TimedPosition } from '@/features/location/truckPosition';
import { SECOND_MS } from '@/lib/time';

import { getMaxPlausibleKm, type GpsSegment } from './distance';

/** GPS drift, and a driver who walks around within Bluetooth range, stay inside this radius. */
const STANDSTILL_RADIUS_KM = 0.1;

export type Motion = 'moving' | 'stopped' | 'unknown';

export interface Track {
  /** The truck's position. At a standstill only its timestamp changes. */
  position: TimedPosition;
  /** The last reported position, which the next one is checked against. */
  baseline: TimedPosition;
  wasMoving: boolean;
}

interface TrackUpdate {
  track: Track;
  /** False for a position that is out of order or implies an impossible speed. */
  isAccepted: boolean;
  segment: GpsSegment | null;
}

function isJump(from: TimedPosition, to: TimedPosition): boolean {
  // Receivers update once a second, however closely their positions are delivered.
  const elapsedMs = Math.max(to.timestampMs - from.timestampMs, SECOND_MS);
  return getDistanceKm(from, to) > getMaxPlausibleKm(elapsedMs);
}

/** Filters a reported position, and returns the segment that the truck drove to reach it. */
export function extendTrack(
  track: Track | null,
  reported: TimedPosition,
  motion: Motion,
): TrackUpdate {
  const isMoving = motion === 'moving';
  const nextTrack: Track = { position: reported, baseline: reported, wasMoving: isMoving };
  if (!track) return { track: nextTrack, isAccepted: true, segment: null };

  const fromMs = track.position.timestampMs;
  const toMs = reported.timestampMs;
  if (toMs <= fromMs) return { track, isAccepted: false, segment: null };
  if (isJump(track.baseline, reported))
    return { track: nextTrack, isAccepted: false, segment: null };

  const lengthKm = getDistanceKm(track.position, reported);
  if (!isMoving && !track.wasMoving && lengthKm < STANDSTILL_RADIUS_KM) {
    const position = { ...track.position, timestampMs: toMs };
    return { track: { ...nextTrack, position }, isAccepted: true, segment: null };
  }
  // A receiver that repeats its position while moving catches up later, which is not a jump.
  if (isMoving && isSamePosition(track.baseline, reported)) {
    return { track: { ...nextTrack, baseline: track.baseline }, isAccepted: true, segment: null };
  }
  const segment = motion === 'stopped' ? null : { lengthKm, fromMs, toMs };
  return { track: nextTrack, isAccepted: true, segment };
}
