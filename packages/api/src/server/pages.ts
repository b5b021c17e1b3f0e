import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { Platform } from "@dish/api/platform/platform";
import { serveStatic } from "@hono/node-server/serve-static";
import { type Context, Hono, type MiddlewareHandler } from "hono";
import { except } from "hono/combine";
import { etag } from "hono/etag";
import { type AppLinkSettings, appLinks, SHARED_LINK_PAGES } from "./app-links";
import { contentPolicy } from "./content-policy";
import { dishPreviewTags } from "./dish-preview";

const BUILT = {
  app: fileURLToPath(new URL("../../../../apps/expo/dist", import.meta.url)),
  website: fileURLToPath(new URL("../../../../apps/next/out", import.meta.url)),
};

/** Their names change with their content. */
const HASHED_FILES = /^\/(_next\/static|app\/assets)\//;
const SHARED_LINK = new RegExp(`^/(${SHARED_LINK_PAGES.join("|")})/[^/]+$`);

export interface PageOptions {
  /** The browser build and the website, if not where `npm run build` leaves them. */
  folders?: typeof BUILT;
  settings?: AppLinkSettings & { EXTRA_ORIGINS?: string[] };
}

const hasExtension = (path: string) => /\.\w+$/.test(path);
const withoutSlash = (path: string) => path.replace(/\/$/, "");

/** The browser build at `/app/` and the website at `/`. Anything else is left to `notFound`. */
export function pages(platform: Platform, { folders = BUILT, settings = {} }: PageOptions): Hono {
  function originsFor(request: Context["req"]): string[] {
    const { publicUrl, mapStyleUrl } = platform.site;
    const own = publicUrl ?? new URL(request.url).origin;
    const issuers = platform.identity.providers(own).map(({ issuer }) => issuer);
    const addresses = [own, own.replace(/^http/, "ws"), ...issuers, mapStyleUrl ?? own];
    const origins = addresses.map((address) => new URL(address).origin);
    return [...new Set([...origins, ...(settings.EXTRA_ORIGINS ?? [])])];
  }

  async function setHeaders(file: string, c: Context): Promise<void> {
    const forGood = HASHED_FILES.test(c.req.path) && hasExtension(c.req.path);
    c.header("Cache-Control", forGood ? "public, max-age=31536000, immutable" : "no-cache");
    c.header("Vary", "Accept-Encoding");
    c.header("X-Content-Type-Options", "nosniff");
    const page = /^(.*\.html)(\.br|\.gz)?$/.exec(file)?.[1];
    if (!page) return;
    const policy = contentPolicy(await readFile(page, "utf8"), originsFor(c.req));
    c.header("Content-Security-Policy", policy);
    // A friend link's address is a secret.
    c.header("Referrer-Policy", "strict-origin");
  }

  function files(root: string, rewriteRequestPath: (path: string) => string): MiddlewareHandler {
    if (!existsSync(root)) return (_, next) => next();
    return serveStatic({ root, rewriteRequestPath, precompressed: true, onFound: setHeaders });
  }

  const sharedDish: MiddlewareHandler = async (c, next) => {
    const file = `${folders.website}/dish.html`;
    if (!existsSync(file)) return next();
    const [page, tags] = await Promise.all([
      readFile(file, "utf8"),
      dishPreviewTags(platform, c.req),
    ]);
    await setHeaders(file, c);
    return c.html(page.replace("</head>", (end) => tags + end));
  };

  const missingPage = files(folders.website, () => "/404.html");
  return new Hono()
    .route("/", appLinks(settings))
    .use(except((c) => HASHED_FILES.test(c.req.path), etag()))
    .get("/app", (c) => c.redirect(`/app/${new URL(c.req.url).search}`))
    .get(
      "/app/*",
      files(folders.app, (path) => (hasExtension(path) ? path.slice("/app".length) : "/")),
    )
    .get("/dish/:id", sharedDish)
    .get(
      "*",
      files(folders.website, (path) => path),
      files(folders.website, (path) => `${withoutSlash(path).replace(SHARED_LINK, "/$1")}.html`),
      async (c, next) => {
        if (!c.req.header("Accept")?.includes("text/html")) return next();
        const page = await missingPage(c, next);
        return page instanceof Response ? c.newResponse(page.body, 404) : undefined;
      },
    );
}
