export const WEBSITE_MAX_LENGTH = 300;

/** Node, browsers and Expo all have it, but the language's own types do not. */
declare const URL: new (
  address: string,
) => Record<"protocol" | "username" | "password" | "hostname" | "href", string>;

const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
/** A name on the public web: no address in figures, and nothing that only a home network has. */
const PUBLIC_HOST = /^([a-z\d_-]+\.)+(?!(local|localhost|internal|lan|home)$)[a-z][a-z\d-]+$/;

/** The address as a browser would open it, or null unless it is an ordinary http or https one. */
export function websiteIn(text: string): string | null {
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
    const isOrdinary =
      /^https?:$/.test(url.protocol) &&
      !url.username &&
      !url.password &&
      PUBLIC_HOST.test(url.hostname);
    return isOrdinary && url.href.length <= WEBSITE_MAX_LENGTH ? url.href : null;
  } catch {
    return null;
  }
}
