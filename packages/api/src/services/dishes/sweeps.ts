import type { Context } from "../context";

/** Each runs outside a transaction, perhaps on several servers at once. */
export const dishSweeps: ((context: Context) => Promise<void>)[] = [];
