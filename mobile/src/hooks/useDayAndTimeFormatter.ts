import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useFormatters } from './useFormatters';

/** Renders its caller once a minute, so that "Today" becomes "Yesterday" on a mounted screen. */
export function useDayAndTimeFormatter(): (timestampMs: number) => string {
  const { formatDayAndTime } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  return (timestampMs) => formatDayAndTime(timestampMs, nowMs);
}
