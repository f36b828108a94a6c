import { useFormatters, useVisibleSelector } from '@/hooks';
import { MINUTE_MS } from '@/lib/time';

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Renders its caller once a minute, so that "Today" becomes "Yesterday" on a mounted screen. */
export function useDayAndTimeFormatter(): (timestampMs: number) => string {
  const { formatDayAndTime } = useFormatters();
  const nowMs = useVisibleSelector(getCurrentMinuteMs);
  return (timestampMs) => formatDayAndTime(timestampMs, nowMs);
}
