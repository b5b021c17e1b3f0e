/** Runs `work` on a timer, never twice at once. Returns its stop, which waits for a run under way. */
export function repeat(
  everyMs: number,
  work: () => Promise<unknown>,
  onError?: (error: unknown) => void,
): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= work()
      .catch((error: unknown) => onError?.(error))
      .finally(() => {
        running = undefined;
      });
  }, everyMs).unref();

  return async () => {
    clearInterval(timer);
    await running;
  };
}
