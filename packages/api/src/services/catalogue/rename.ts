import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { fieldProblem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { findDishByName, keepAsAlias, requireDish } from "@dish/api/services/dishes/identity";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { nameKey } from "@dish/domain/text/name-key";
import { eq } from "drizzle-orm";
import { adoptReviews } from "./adopt-reviews";
import { logCuration } from "./log";

export async function renameDish(
  context: ViewerContext,
  id: string,
  change: { name: string; cuisine?: Cuisine },
): Promise<DishDetail> {
  await lockCatalogue(context);
  const former = await requireDish(context, id);
  const key = nameKey(change.name);
  const holder = await findDishByName(context, former.placeId, key);
  if (holder && holder.id !== former.id) {
    const detail = `"${holder.name}" is listed here under that name. Merge the two instead.`;
    throw fieldProblem("name", detail, "name_taken");
  }

  const dish = onlyRow(
    await context.db
      .update(dishes)
      .set({ ...change, nameKey: key })
      .where(eq(dishes.id, former.id))
      .returning(),
  );
  if (key !== former.nameKey) await keepAsAlias(context, former, dish.id);
  await adoptReviews(context, dish, former);
  await refreshDishTotals(context, [dish.id]);
  const reason = `${former.name} (${former.cuisine}) → ${dish.name} (${dish.cuisine})`;
  return logCuration(context, dish.id, "rename", reason);
}
