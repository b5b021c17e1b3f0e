import { onlyRow } from "@dish/api/db/rows";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { HOSTING_LIMIT, type Hosting, MIN_SEATS } from "@dish/domain/meets/hosting";
import type { Audience } from "@dish/domain/meets/meet";
import { needsWords } from "@dish/domain/meets/types";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { askCoHost, askPartner } from "./ask";
import { meetIsUnfinished } from "./conditions";
import { queueDescription, uncheckedWords, wordsOfPlan } from "./description";
import { refuseWhilePaused } from "./hosting-pause";
import { inviteAudience } from "./open";
import { columnsOfPlan } from "./plan";
import { newTableWord } from "./table-word";

function audienceOf(hosting: Hosting): Audience {
  if (hosting.withUserId) return "unlisted";
  return hosting.private ? "private" : "open";
}

async function refuseOverLimit({ db, now, viewer }: ViewerContext): Promise<void> {
  const isReached = async (...where: SQL[]) =>
    (await db.$count(meets, and(eq(meets.hostId, viewer.id), ...where))) >= HOSTING_LIMIT;
  if (
    (await isReached(meetIsUnfinished, gt(meets.startsAt, now))) ||
    (await isReached(gt(meets.createdAt, addMs(now, -DAY_MS))))
  ) {
    const detail = `You can have ${HOSTING_LIMIT} meets coming, and make as many in 24 hours.`;
    throw new Problem("hosting_limit", detail);
  }
}

/** Returns the new meet's id. */
export async function hostMeet(context: ViewerContext, hosting: Hosting): Promise<string> {
  const { db, now } = context;
  const { withUserId, coHostId } = hosting;
  const host = await lockOwnAccount(context);
  if (host.suspensionReason) throw new Problem("forbidden", "You cannot host.");
  await refuseOverLimit(context);
  await refuseWhilePaused(context, host);
  const plan = withUserId ? { ...hosting, seats: MIN_SEATS } : hosting;
  const meet = onlyRow(
    await db
      .insert(meets)
      .values({
        ...(await columnsOfPlan(context, plan)),
        ...uncheckedWords(wordsOfPlan(plan)),
        hostId: host.id,
        seatsTaken: 1,
        audience: audienceOf(hosting),
        state: needsWords(plan.type) ? "draft" : "open",
        tableWord: newTableWord(),
        createdAt: now,
      })
      .returning(),
  );
  await db
    .insert(meetMembers)
    .values({ meetId: meet.id, userId: host.id, role: "host", joinedAt: now });
  if (coHostId) await askCoHost(context, meet, coHostId);
  if (withUserId) await askPartner(context, meet, withUserId);
  if (meet.descStatus) await queueDescription(context, meet);
  await inviteAudience(context, meet);
  return meet.id;
}
