import type { Platform } from "@dish/api/platform/platform";
import { Problem } from "@dish/api/problem";
import { getSharedDish } from "@dish/api/services/catalogue/shared-dish";
import { contextOf } from "@dish/api/services/core/context";
import { idSchema } from "@dish/domain/http/fields";
import type { SharedDish } from "@dish/domain/places/shared-dish";
import type { Context } from "hono";
import { html } from "hono/html";

/** In figures and signs, since the fetcher's language is not the reader's. */
function summaryOf({ avgRating, reviewCount, placeAddress }: SharedDish): string {
  const mean = (Math.round(avgRating * 10 + 1e-9) / 10).toFixed(1);
  return [`★ ${mean} (${reviewCount})`, placeAddress].filter(Boolean).join(" · ");
}

/** The tags that a messaging app draws a link's preview from, since it runs no script. */
export async function dishPreviewTags(
  platform: Platform,
  request: Context["req"],
): Promise<string> {
  const { data: id } = idSchema.safeParse(request.param("id"));
  if (!id) return "";
  const context = contextOf(platform, platform.site.publicUrl ?? new URL(request.url).origin);
  const dish = await getSharedDish(context, id, request.query("photo")).catch((err: unknown) => {
    if (!(err instanceof Problem)) platform.logger.warn({ err }, "a link went without its preview");
  });
  if (!dish) return "";
  const tags = await html`<meta property="og:title" content="${dish.name} · ${dish.placeName}"/>
<meta property="og:description" content="${summaryOf(dish)}"/>
<meta property="og:site_name" content="Dish Rating Social"/>
<meta property="og:type" content="website"/>
<meta name="twitter:card" content="${dish.photoUrl ? "summary_large_image" : "summary"}"/>
${dish.photoUrl && html`<meta property="og:image" content="${dish.photoUrl}"/>`}`;
  return tags.toString();
}
