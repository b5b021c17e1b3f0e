import { createHash } from "node:crypto";

function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)].flatMap(([, script]) =>
    script ? [`'sha256-${createHash("sha256").update(script).digest("base64")}'`] : [],
  );
}

/** `origins` are those that pages may fetch data and pictures from. Scripts are never among them. */
export function contentPolicy(html: string, origins: string[]): string {
  const fetched = ["'self'", "blob:", "data:", ...origins];
  return Object.entries({
    "default-src": ["'self'"],
    "script-src": ["'self'", ...new Set(inlineScriptHashes(html))],
    // react-native-web writes its styles at run time.
    "style-src": ["'self'", "'unsafe-inline'"],
    "img-src": fetched,
    "connect-src": fetched,
    "worker-src": ["'self'", "blob:"],
    "object-src": ["'none'"],
    "base-uri": ["'none'"],
    "form-action": ["'self'"],
    "frame-ancestors": ["'none'"],
  })
    .map(([directive, sources]) => [directive, ...sources].join(" "))
    .join("; ");
}
