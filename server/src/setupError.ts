/** Something that the operator must put right. Its message is one line that says what to do. */
export class SetupError extends Error {}

/** Ends an entry point: one line for a mistake in set-up, the whole stack for anything else. */
export function exitWithError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
