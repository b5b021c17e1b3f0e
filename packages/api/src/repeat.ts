export interface Rhythm {
  everyMs: number;
  startNow?: boolean;
  onError?: (error: unknown) => void;
}

/** Runs `work` on a timer, never twice at once. Returns its stop, which waits for a run under way. */
export function repeat(
  work: (stopping: AbortSignal) => Promise<unknown>,
  { everyMs, startNow, onError }: Rhythm,
): () => Promise<void> {
  const stop = new AbortController();
  let running: Promise<unknown> | undefined;
  function run(): void {
    running ??= work(stop.signal)
      .catch((error: unknown) => onError?.(error))
      .finally(() => {
        running = undefined;
      });
  }

  const timer = setInterval(run, everyMs).unref();
  if (startNow) run();
  return async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  };
}
