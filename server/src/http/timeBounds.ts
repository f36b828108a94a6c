import { z } from 'zod';

const DAY_MS = 86_400_000;

/** The sign may be missing, because an unescaped `+` in a query string decodes to a space. */
const DATE_TIME_PATTERN =
  /^(?<date>[\d-]{10})[T ](?<time>[\d:.]+)(?: ?(?:Z|UTC)|(?: ?(?<sign>[+-])| +)(?<hours>\d\d):?(?<minutes>\d\d)?)$/i;

const isoDateSchema = z.iso.date();
const isoDateTimeSchema = z.iso.datetime({ offset: true });

function parseDateTime(text: string): Date | null {
  const parts = DATE_TIME_PATTERN.exec(text)?.groups;
  if (!parts) return null;
  const { date, time = '', sign = '+', hours = '00', minutes = '00' } = parts;
  const timeWithSeconds = time.length === 'hh:mm'.length ? `${time}:00` : time;
  const isoText = `${date}T${timeWithSeconds}${sign}${hours}:${minutes}`;
  return isoDateTimeSchema.safeParse(isoText).success ? new Date(isoText) : null;
}

function createTimeBoundSchema(bareDateOffsetMs: number): z.ZodType<Date, string> {
  return z
    .string()
    .trim()
    .max(64)
    .transform((text, context) => {
      if (isoDateSchema.safeParse(text).success) {
        return new Date(Date.parse(text) + bareDateOffsetMs);
      }
      const dateTime = parseDateTime(text);
      if (dateTime) return dateTime;
      context.addIssue(
        `must be a date (2026-05-02) or a time with its UTC offset (2026-05-02T10:15:00Z), got "${text}"`,
      );
      return z.NEVER;
    });
}

/** A time as a person types it. A bare date means the start of that day in UTC. */
export const startTimeSchema = createTimeBoundSchema(0);

/** A time as a person types it. A bare date means the end of that day in UTC. */
export const endTimeSchema = createTimeBoundSchema(DAY_MS);
