/** A phone presses its links by itself. */
export function pressLinksOnEnter(): () => void {
  return () => undefined;
}
