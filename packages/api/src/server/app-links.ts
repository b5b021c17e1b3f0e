import type { Settings } from "@dish/api/platform/settings";
import { Hono } from "hono";

/** `/dish/<id>` and the like: the app opens them if it is installed, and the website otherwise. */
export const SHARED_LINK_PAGES = ["dish", "meet", "friend"];

export type AppLinkSettings = Partial<
  Pick<Settings, "APPLE_APP_ID" | "ANDROID_PACKAGE" | "ANDROID_FINGERPRINTS">
>;

/** The files by which iOS and Android learn that this site's links belong to the app. */
export function appLinks(settings: AppLinkSettings): Hono {
  const app = new Hono().basePath("/.well-known");
  if (settings.APPLE_APP_ID) {
    const components = SHARED_LINK_PAGES.map((page) => ({ "/": `/${page}/*` }));
    const details = [{ appIDs: [settings.APPLE_APP_ID], components }];
    app.get("/apple-app-site-association", (c) => c.json({ applinks: { details } }));
  }
  if (settings.ANDROID_PACKAGE) {
    const target = {
      namespace: "android_app",
      package_name: settings.ANDROID_PACKAGE,
      sha256_cert_fingerprints: settings.ANDROID_FINGERPRINTS,
    };
    const relation = ["delegate_permission/common.handle_all_urls"];
    app.get("/assetlinks.json", (c) => c.json([{ relation, target }]));
  }
  return app;
}
