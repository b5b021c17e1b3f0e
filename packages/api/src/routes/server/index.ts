import { getHealth, getServerInfo } from "@dish/domain/server/endpoints";
import { sql } from "drizzle-orm";
import { type Route, route } from "../../http/route";

export const serverRoutes: Route[] = [
  route(getHealth, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const };
  }),
  route(getServerInfo, async ({ origin, platform: { identity, receiptVerifier, site } }) => ({
    providers: identity.providers(origin),
    operator: site.operator,
    mapStyleUrl: site.mapStyleUrl,
    billing: receiptVerifier?.kind ?? ("none" as const),
    demo: site.demo,
  })),
];
