/** Runs a command-line entry point. A failure prints its messages and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(formatError(error));
    process.exit(1);
  });
}

/** Includes the causes. The text may quote input, so it is for a terminal and not for the request log. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  // A failed connection to a host with several addresses is an AggregateError with no message.
  const message =
    error instanceof AggregateError ? error.errors.map(formatError).join(", ") : error.message;
  return error.cause === undefined ? message : `${message}: ${formatError(error.cause)}`;
}
