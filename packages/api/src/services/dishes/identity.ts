import { onlyRow } from "@dish/api/db/rows";
import { dishAliases, dishes, mergedDishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { orNotFound } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { nameKey } from "@dish/domain/text/name-key";
import { and, eq, inArray, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

export type NamedDish = Pick<typeof dishes.$inferSelect, "id" | "name" | "nameKey" | "cuisine">;

/** The id itself, or that of the dish it was merged into. Use it for any id that a client sends. */
export function currentDishId(id: string | SQLWrapper): SQL {
  return sql`coalesce((
    select ${mergedDishes.dishId} from ${mergedDishes} where ${mergedDishes.formerId} = ${id}
  ), ${id})`;
}

/** By its name or by a former one. */
export async function findDishByName(
  { db }: Context,
  placeId: string,
  key: string,
): Promise<NamedDish | undefined> {
  const named = unionAll(
    db
      .select({ id: dishes.id })
      .from(dishes)
      .where(and(eq(dishes.placeId, placeId), eq(dishes.nameKey, key))),
    db
      .select({ id: dishAliases.dishId })
      .from(dishAliases)
      .where(and(eq(dishAliases.placeId, placeId), eq(dishAliases.nameKey, key))),
  );
  const [dish] = await db
    .select({ id: dishes.id, name: dishes.name, nameKey: dishes.nameKey, cuisine: dishes.cuisine })
    .from(dishes)
    .where(inArray(dishes.id, named));
  return dish;
}

interface NewDish {
  placeId: string;
  name: string;
  cuisine: Cuisine;
  createdBy: string;
}

/** Call it under `lockCatalogue`. */
export async function findOrCreateDish(context: Context, dish: NewDish): Promise<string> {
  const key = nameKey(dish.name);
  const listed = await findDishByName(context, dish.placeId, key);
  if (listed) return listed.id;
  // Its first review may have waited while the place closed.
  const retiredAt = sql`(select closed_at from ${places} where id = ${dish.placeId})`;
  const created = await context.db
    .insert(dishes)
    .values({ ...dish, nameKey: key, retiredAt, createdAt: context.now })
    .returning({ id: dishes.id });
  return onlyRow(created).id;
}

export type DishRecord = typeof dishes.$inferSelect;

export async function requireDish({ db }: Context, id: string): Promise<DishRecord> {
  const [dish] = await db
    .select()
    .from(dishes)
    .where(eq(dishes.id, currentDishId(id)));
  return orNotFound(dish, "dish");
}

/** A dish's name key and then its former ones. */
export const allNameKeys: SQL<string[]> = sql`(${dishes.nameKey} || array(
  select ${dishAliases.nameKey} from ${dishAliases} where ${dishAliases.dishId} = ${dishes.id}
))`;

export async function keepAsAlias(
  { db }: Context,
  former: DishRecord,
  dishId: string,
): Promise<void> {
  await db
    .insert(dishAliases)
    .values({ placeId: former.placeId, nameKey: former.nameKey, dishId })
    .onConflictDoNothing();
}
