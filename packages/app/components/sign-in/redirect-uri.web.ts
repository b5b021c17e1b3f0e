const APP_BASE = /^\/app(\/|$)/;

/** The browser build of the app and the website each have a page that the popup returns to. */
export function redirectUri(): string {
  const { origin, pathname } = window.location;
  return origin + (APP_BASE.test(pathname) ? "/app/sign-in" : "/signed-in");
}
