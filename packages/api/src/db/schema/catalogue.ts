import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { boolean, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { places } from "./places";
import { users } from "./users";

export const dishes = pgTable(
  "dishes",
  {
    id: primaryId(),
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    name: text().notNull(),
    nameKey: text().notNull(),
    cuisine: text().$type<Cuisine>().notNull(),
    ratingSum: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    highlighted: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [unique("dishes_identity").on(table.placeId, table.nameKey)],
);
