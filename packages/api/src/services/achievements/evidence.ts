import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { rowsOf } from "@dish/api/db/rows";
import type { ViewerContext } from "@dish/api/services/core/context";
import { type AchievementCode, achievementRules } from "@dish/domain/achievements/catalogue";
import type { Evidence } from "@dish/domain/achievements/progress";
import type { List } from "@dish/domain/http/fields";
import { sql } from "drizzle-orm";
import { counterSources } from "./counters";
import { meetIsHiddenFrom } from "./meal-records";

export async function listEvidence(
  { db, viewer }: ViewerContext,
  code: AchievementCode,
  cursor: string | undefined,
): Promise<List<Evidence>> {
  const { records, repeated } = counterSources[achievementRules[code].counter];
  const rows = await rowsOf<Evidence>(
    db,
    sql`
      select source, id, "dishName", "dishId", cuisine, "meetType", day,
        source = 'meet' and ${meetIsHiddenFrom(viewer.id, sql`records.id`)} as hidden,
        case when eligibility not in ('eligible', 'being_checked', 'upcoming') then eligibility
          when count(*) filter (where eligibility = 'eligible') over earlier > 0 then ${repeated}
          when eligibility = 'eligible' then 'counted'
          else eligibility end as verdict
      from (${records(viewer.id)}) records
      window earlier as (
        partition by key order by eligibility = 'eligible' desc, position, id
        rows between unbounded preceding and 1 preceding
      )
      order by position desc, id
      limit ${PAGE_LIMIT} offset ${offsetOf(cursor)}`,
  );
  return offsetPageOf(rows, cursor);
}
