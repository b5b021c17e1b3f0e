import { instant, primaryId, sequence } from "@dish/api/db/columns";
import type { CoinKind } from "@dish/domain/coins/ledger";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

export const coinTransactions = pgTable(
  "coin_transactions",
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    delta: integer().notNull(),
    balanceAfter: integer().notNull(),
    kind: text().$type<CoinKind>().notNull(),
    refId: text(),
    /** Names the cause, so that one cause moves coins once. */
    reference: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [index("coin_transactions_of_user").on(table.userId, table.seq)],
);
