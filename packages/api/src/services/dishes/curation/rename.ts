import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { nameKey } from "@dish/domain/text/name-key";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../../db/rows";
import { dishes } from "../../../db/schema/catalogue";
import { fieldProblem } from "../../../problem";
import type { ViewerContext } from "../../context";
import { findDishByName, keepAsAlias, requireDish } from "../identity";
import { lockCatalogue, refreshDishTotals } from "../totals";
import { adoptReviews } from "./adopt-reviews";
import { logCuration } from "./log";

export async function changeDishName(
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
