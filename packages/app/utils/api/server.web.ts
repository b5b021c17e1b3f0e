export function serverUrl(): string {
  return window.location.origin;
}

/** The server sends the browser its own build, so there is no version to compare. */
export function appVersion(): string | undefined {
  return undefined;
}

/** Changes when the app is updated, since its script is named after its content. */
export function buildName(): string | undefined {
  return document.querySelector<HTMLScriptElement>("script[src]")?.src;
}
