import type { Stamp } from "@dish/domain/achievements/endpoints";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { sql } from "drizzle-orm";
import { rowsOf } from "../../db/rows";
import type { ViewerContext } from "../context";
import { counterSources } from "./records";

export async function passportOf({ db, viewer }: ViewerContext): Promise<Stamp[]> {
  const stamps = await rowsOf<Stamp>(
    db,
    sql`
      select cuisine,
        count(*) filter (where standing = 'eligible') as "dishCount",
        count(*) filter (where standing = 'being_checked') as pending
      from (${counterSources.cuisines.records(viewer.id)}) records group by cuisine`,
  );
  return cuisines.map(
    (cuisine) =>
      stamps.find((stamp) => stamp.cuisine === cuisine) ?? { cuisine, dishCount: 0, pending: 0 },
  );
}
