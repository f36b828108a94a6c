import { getDistanceKm, isSamePosition } from '@/features/location/geometry';
import type { TimedPosition } from '@/features/location/truckPosition';
import type { Position } from '@/lib/position';
import { SECOND_MS } from '@/lib/time';

import { getMaxPlausibleKm, type GpsSegment } from './distance';

/** GPS drift, and a driver who walks around within Bluetooth range, stay inside this radius. */
const STANDSTILL_RADIUS_KM = 0.1;

/** A segment that extends the previous one by this share of its length turns by about 60° at most. */
const MIN_FORWARD_SHARE = 0.5;

export type Motion = 'moving' | 'stopped' | 'unknown';

export interface Track {
  /** The truck's position. At a standstill only its timestamp changes. */
  position: TimedPosition;
  /** The last reported position, which the next one is checked against. */
  baseline: TimedPosition;
  /** Where the segment that ends at `position` began. Null at a standstill. */
  segmentStart: Position | null;
  /** Whether `baseline` was reported at speed 0. */
  wasStopped: boolean;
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

/** Without a speed, only a steady heading tells slow driving from drift. */
function isHeadingSteady({ segmentStart, position }: Track, reported: Position): boolean {
  if (!segmentStart) return false;
  const forwardKm = getDistanceKm(segmentStart, reported) - getDistanceKm(segmentStart, position);
  return forwardKm >= getDistanceKm(position, reported) * MIN_FORWARD_SHARE;
}

/** Filters a reported position, and returns the segment that the truck drove to reach it. */
export function extendTrack(
  track: Track | null,
  reported: TimedPosition,
  motion: Motion,
): TrackUpdate {
  const nextTrack: Track = {
    position: reported,
    baseline: reported,
    segmentStart: null,
    wasStopped: motion === 'stopped',
  };
  if (!track) return { track: nextTrack, isAccepted: true, segment: null };

  const toMs = reported.timestampMs;
  if (toMs <= track.position.timestampMs) return { track, isAccepted: false, segment: null };
  if (isJump(track.baseline, reported)) {
    return { track: nextTrack, isAccepted: false, segment: null };
  }

  const heldPosition = { ...track.position, timestampMs: toMs };
  if (motion !== 'stopped' && isSamePosition(track.baseline, reported)) {
    // A receiver that repeats its position while moving catches up later, which is not a jump.
    const baseline = motion === 'moving' ? track.baseline : reported;
    return {
      track: { ...track, position: heldPosition, baseline },
      isAccepted: true,
      segment: null,
    };
  }

  const isMoving = motion === 'unknown' ? isHeadingSteady(track, reported) : motion === 'moving';
  // The way from a held position to the baseline was covered at speed 0, so it does not count.
  const segmentStart = isMoving && track.wasStopped ? track.baseline : track.position;
  const lengthKm = getDistanceKm(segmentStart, reported);
  const hasJustStopped = motion === 'stopped' && track.segmentStart !== null;
  if (!isMoving && !hasJustStopped && lengthKm < STANDSTILL_RADIUS_KM) {
    return { track: { ...nextTrack, position: heldPosition }, isAccepted: true, segment: null };
  }
  if (motion === 'stopped') return { track: nextTrack, isAccepted: true, segment: null };

  return {
    track: { ...nextTrack, segmentStart },
    isAccepted: true,
    segment: { lengthKm, fromMs: track.baseline.timestampMs, toMs },
  };
}
