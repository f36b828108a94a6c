/** Logs the stack only: an HTTP error object also holds the request's tokens and positions. */
export function logError(message: string, error: unknown): void {
  console.error(`${message}:`, error instanceof Error ? error.stack : error);
}
