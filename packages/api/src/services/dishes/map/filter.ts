import { savedDishes } from "@dish/api/db/schema/catalogue";
import { suitsDiet } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import { ratedBy } from "@dish/api/services/dishes/circle";
import type { Filter } from "@dish/api/services/dishes/search/find";
import { filterOf } from "@dish/api/services/dishes/search/in-view";
import type { ViewQuery } from "@dish/domain/dishes/endpoints";
import { and, sql } from "drizzle-orm";

export interface ViewFilter extends Filter {
  /** Hours are read by a library, so this is applied to what the database found. */
  openOnly: boolean;
}

export async function viewFilterOf(context: ViewerContext, query: ViewQuery): Promise<ViewFilter> {
  const { saved, by, diet, maxPrice, open } = query;
  const viewerId = context.viewer.id;
  const personal = [
    saved === "true" &&
      sql`select dish_id from ${savedDishes} where ${savedDishes.userId} = ${viewerId}`,
    by && ratedBy(by, viewerId),
  ].flatMap((set) => set || []);
  return {
    among: personal.length > 0 ? sql.join(personal, sql` intersect `) : undefined,
    also: and(diet && suitsDiet(diet), maxPrice ? sql`usual_price <= ${maxPrice}` : undefined),
    openOnly: open === "true",
    ...(await filterOf(context, query)),
  };
}

/** The map's cells know cuisines, and nothing else. */
export function cellsCanAnswer({ terms, among, also, openOnly }: ViewFilter): boolean {
  return terms.length === 0 && !among && !also && !openOnly;
}
