/**
 * Resolves at Ctrl+C, or when a supervisor asks the process to stop. Later signals are ignored,
 * since npm passes on the one that the terminal has already sent.
 */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}
