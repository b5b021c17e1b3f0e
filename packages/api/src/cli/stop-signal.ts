const PARENT_CHECK_MS = 500;

/**
 * Resolves at Ctrl+C, or when a supervisor asks the process to stop. Later signals are ignored,
 * since npm passes on the one that the terminal has already sent.
 */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
    if (!process.env.npm_lifecycle_event) return;
    // A signal sent to npm or npx reaches only the shell between it and this process.
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && resolve(null), PARENT_CHECK_MS).unref();
  });
}
