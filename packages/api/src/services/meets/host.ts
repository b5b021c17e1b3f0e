import { onlyRow } from "@dish/api/db/rows";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { type Hosting, MIN_SEATS } from "@dish/domain/meets/hosting";
import type { Audience } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { askCoHost, askPartner } from "./ask";
import { descriptionColumns, queueDescription } from "./description";
import { inviteAudience } from "./open";
import { columnsOfPlan } from "./plan";
import { newTableWord } from "./table-word";

function audienceOf(hosting: Hosting): Audience {
  if (hosting.withUserId) return "unlisted";
  return hosting.private ? "private" : "open";
}

/** Returns the new meet's id. */
export async function hostMeet(context: ViewerContext, hosting: Hosting): Promise<string> {
  const { db, now } = context;
  const { withUserId, coHostId } = hosting;
  const host = await lockOwnAccount(context);
  if (host.suspensionReason) throw new Problem("forbidden", "You cannot host.");
  const plan = withUserId ? { ...hosting, seats: MIN_SEATS } : hosting;
  const meet = onlyRow(
    await db
      .insert(meets)
      .values({
        ...(await columnsOfPlan(context, plan)),
        ...descriptionColumns(plan.description),
        hostId: host.id,
        seatsTaken: 1,
        audience: audienceOf(hosting),
        state: meetTypeRules[plan.type].needsDescription ? "draft" : "open",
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
  if (meet.description) await queueDescription(context, meet);
  await inviteAudience(context, meet);
  return meet.id;
}
