import { rowsOf } from "@dish/api/db/rows";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Stamp } from "@dish/domain/achievements/endpoints";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { sql } from "drizzle-orm";
import { counterSources } from "./records";

export async function getPassport({ db, viewer }: ViewerContext): Promise<Stamp[]> {
  const stamps = await rowsOf<Stamp>(
    db,
    sql`
      select cuisine,
        count(*) filter (where eligibility = 'eligible') as "dishCount",
        count(*) filter (where eligibility = 'being_checked') as pending
      from (${counterSources.cuisines.records(viewer.id)}) records group by cuisine`,
  );
  return cuisines.map(
    (cuisine) =>
      stamps.find((stamp) => stamp.cuisine === cuisine) ?? { cuisine, dishCount: 0, pending: 0 },
  );
}
