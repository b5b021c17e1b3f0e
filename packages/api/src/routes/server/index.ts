import { type Route, route } from "@dish/api/http/route";
import * as endpoints from "@dish/domain/server/endpoints";
import { sql } from "drizzle-orm";

export const serverRoutes: Route[] = [
  route(endpoints.getHealth, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const };
  }),
  route(
    endpoints.getServerInfo,
    async ({ origin, platform: { identity, receiptVerifier, site, streetMap } }) => ({
      providers: identity.providers(origin),
      operator: site.operator,
      streetMap: streetMap && {
        bounds: streetMap.bounds,
        maxZoom: streetMap.maxZoom,
        edition: streetMap.edition,
      },
      mapStyleUrl: site.mapStyleUrl,
      billing: receiptVerifier?.kind ?? ("none" as const),
      demo: site.demo,
    }),
  ),
];
