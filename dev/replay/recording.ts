import { open, type FileHandle } from 'node:fs/promises';

import { z } from 'zod';

import { CommandError } from '../node/runCommand';

const timeSchema = z.iso
  .datetime({ offset: true, error: 'expected an ISO 8601 time, such as 2026-05-02T10:15:03Z' })
  .transform(Date.parse);

/** The app's decoder validates the rest of a frame. */
const frameSchema = z.object({ ts: timeSchema });

const eventSchema = z
  .strictObject({
    timestamp: timeSchema,
    chunk: z.string().optional(),
    gpsFix: z
      .object({ lat: z.number(), lon: z.number(), accuracyM: z.number().nullish() })
      .optional(),
    action: z.enum(['startTrip', 'endTrip', 'restartApp']).optional(),
  })
  .transform(({ timestamp, ...event }) => ({ timestampMs: timestamp, ...event }));

export type RecordedEvent = z.output<typeof eventSchema>;

function parseLine(line: string): RecordedEvent {
  const json = JSON.parse(line);
  const isFrame = json?.gw !== undefined || json?.ts !== undefined;
  if (isFrame) return { timestampMs: frameSchema.parse(json).ts, chunk: `${line}\n` };
  return eventSchema.parse(json);
}

function describeParseError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return `invalid JSON (${(error as Error).message})`;
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

async function openRecording(path: string): Promise<FileHandle> {
  const file = await open(path).catch((error: Error) => {
    throw new CommandError(`Cannot read the recording: ${error.message}`);
  });
  if ((await file.stat()).isDirectory()) {
    await file.close();
    throw new CommandError(`Cannot read the recording: ${path} is a directory`);
  }
  return file;
}

/** Streams the events of a JSON Lines recording. Throws at the first invalid line. */
export async function* readRecording(path: string): AsyncGenerator<RecordedEvent, void> {
  const file = await openRecording(path);
  let lineNumber = 0;
  let previousTimestampMs = -Infinity;

  function createLineError(reason: string): CommandError {
    return new CommandError(`${path}, line ${lineNumber}: ${reason}`);
  }

  try {
    for await (const rawLine of file.readLines()) {
      lineNumber += 1;
      // `trim` also removes a byte order mark.
      const line = rawLine.trim();
      if (line === '') continue;

      let event: RecordedEvent;
      try {
        event = parseLine(line);
      } catch (error) {
        throw createLineError(describeParseError(error));
      }
      if (event.timestampMs < previousTimestampMs) {
        const time = new Date(event.timestampMs).toISOString();
        throw createLineError(`${time} is earlier than the previous line's time`);
      }
      previousTimestampMs = event.timestampMs;
      yield event;
    }
  } finally {
    await file.close();
  }
}
