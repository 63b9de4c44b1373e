/** Results go to standard output, one JSON value a line. */
export function printResult(result: unknown): void {
  process.stdout.write(`${JSON.stringify(result)}\n`);
}

/** Progress goes to standard error, so that results can be piped. */
export function printProgress(message: string): void {
  process.stderr.write(`${message}\n`);
}

/** Ends the command with one message and a non-zero exit code. */
export function printFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  process.stderr.write(`error: ${message}\n`);
  process.exitCode = 1;
}
