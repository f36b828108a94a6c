/** A failure that the user can correct. Its message is one line that says how. */
export class CommandError extends Error {}

/** Runs a command's `main`. A `CommandError` prints without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? `error: ${error.message}` : error);
    process.exit(1);
  });
}
