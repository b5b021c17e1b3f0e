import type { Platform } from "@dish/api/platform/platform";
import { contextOf } from "@dish/api/services/core/context";
import { readPhoto } from "@dish/api/services/media/read";
import type { Handler } from "hono";

export function servePhotos(platform: Platform): Handler {
  return async (http) => {
    const { key = "", file = "" } = http.req.param();
    const { bytes, maxAgeSeconds } = await readPhoto(contextOf(platform), {
      key,
      variant: file.replace(".webp", ""),
      expires: http.req.query("expires"),
      signature: http.req.query("signature"),
    });
    return http.body(bytes, 200, {
      "Content-Type": "image/webp",
      // Private, so that no shared cache goes on serving a photo that was taken down.
      "Cache-Control": `private, max-age=${maxAgeSeconds}`,
      // What an address shows never changes, so there is nothing to hash.
      ETag: `"${key}"`,
      "X-Content-Type-Options": "nosniff",
    });
  };
}
