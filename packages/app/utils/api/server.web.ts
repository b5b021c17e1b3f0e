export function serverUrl(): string {
  return window.location.origin;
}

/** The server sends the browser its own build, so there is no version to compare. */
export function appVersion(): string | undefined {
  return undefined;
}
