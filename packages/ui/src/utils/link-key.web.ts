function pressLink(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== "Enter" || !(target instanceof HTMLElement)) return;
  if (!target.matches("[role=link]:not(a)")) return;
  event.preventDefault();
  target.click();
}

/** react-native-web leaves Enter on a link to the browser, which knows only anchors. */
export function pressLinksOnEnter(): () => void {
  document.addEventListener("keydown", pressLink, { capture: true });
  return () => document.removeEventListener("keydown", pressLink, { capture: true });
}
