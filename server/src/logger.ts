import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** pg attaches row values and its client, password included, to errors. Neither may be logged. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Writes one JSON object per line, to standard output unless `destination` is given. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
