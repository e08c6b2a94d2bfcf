let session = new AbortController();

/** Aborts when the reader resets the app. Work that began before then must leave no trace. */
export function sessionSignal(): AbortSignal {
  return session.signal;
}

export function restartSession(): void {
  const ended = session;
  session = new AbortController();
  ended.abort();
}
