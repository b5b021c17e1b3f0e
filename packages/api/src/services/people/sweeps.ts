import type { Context } from "../context";
import { expireFriendLinks } from "./friend-links";

/** Each runs outside a transaction, perhaps on several servers at once. */
export const peopleSweeps: ((context: Context) => Promise<void>)[] = [expireFriendLinks];
