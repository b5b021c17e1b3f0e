import { users } from "@dish/api/db/schema/users";
import type { Platform } from "@dish/api/platform/platform";
import type { Settings } from "@dish/api/platform/settings";
import { unseatOwner } from "@dish/api/services/business/release";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { contextOf } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { inTransaction } from "@dish/api/services/core/transaction";
import { keepingFiles } from "@dish/api/services/media/purge";
import type { Entry } from "@dish/api/services/places/import/entry";
import { reindex } from "@dish/api/services/upkeep/reindex";
import { and, eq, isNull } from "drizzle-orm";
import { checkPurpose } from "./purpose";

const LONGEST_HOLD_MS = 10_000;

/** What a job sends its command on the way: a line to show, or word that it holds something for it. */
export type News = { line: string } | { holding: Settings };

/** Resolves once the command has acted on the news. One that takes over `withinMs` is cut off. */
export type Tell = (news: News, withinMs?: number) => Promise<void>;

export interface Workplace {
  platform: Platform;
  settings: Settings;
  tell: Tell;
}

/**
 * The part of each command that needs the database. It may run in the server, so it touches no
 * file or terminal, and takes and gives only plain data.
 */
export const jobs = {
  keepPhotos: ({ settings, tell }: Workplace, _: null) =>
    keepingFiles(() => tell({ holding: settings })),

  /** The embedded database runs nothing else, and so writes no file, while a transaction is open. */
  holdDatabase: ({ platform, settings, tell }: Workplace, _: null) =>
    platform.database.db.transaction(() => tell({ holding: settings }, LONGEST_HOLD_MS)),

  savePlaces: ({ platform, tell }: Workplace, entries: Entry[]) =>
    savePlaces(contextOf(platform), entries, (done, total) => {
      const line = `Saving: ${done.toLocaleString("en")} of ${total.toLocaleString("en")}`;
      tell({ line }).catch(() => {});
    }),

  async setModerator({ platform }: Workplace, wanted: { userId: string; moderator: boolean }) {
    const [user] = await platform.database.db
      .update(users)
      .set({ moderator: wanted.moderator })
      .where(and(eq(users.id, wanted.userId), isNull(users.closedAt)))
      .returning({ displayName: users.displayName });
    if (user) await nudge(contextOf(platform), [wanted.userId]);
    return user;
  },

  releasePlace: ({ platform }: Workplace, placeId: string) =>
    inTransaction(contextOf(platform), (context) => unseatOwner(context, placeId)),

  reindex: ({ platform }: Workplace, _: null) => inTransaction(contextOf(platform), reindex),
};

export type JobName = keyof typeof jobs;
export type JobInput<Name extends JobName> = Parameters<(typeof jobs)[Name]>[1];
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof jobs)[Name]>>;

export interface Order {
  name: JobName;
  input: unknown;
  demo: boolean;
}

export async function carryOut(
  { name, input, demo }: Order,
  workplace: Workplace,
): Promise<unknown> {
  if (demo) await checkPurpose(workplace.platform.database.db, "demo");
  return jobs[name](workplace, input as never);
}
