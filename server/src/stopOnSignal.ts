const GRACE_MS = 25_000;

/** Runs `stop` once on Ctrl-C or SIGTERM, however many copies of the signal npm forwards. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  const begin = (): void => {
    setTimeout(() => process.exit(1), GRACE_MS);
    stopping ??= stop().then(() => process.exit(0));
  };
  process.on('SIGINT', begin).on('SIGTERM', begin);
}
