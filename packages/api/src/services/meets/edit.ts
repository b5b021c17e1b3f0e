import { invitations } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type MeetPlan, MIN_SEATS } from "@dish/domain/meets/hosting";
import { meetTypeRules } from "@dish/domain/meets/types";
import { and, eq, ne, or, sql } from "drizzle-orm";
import { announceChange, hostIdsOf } from "./announce";
import { askCoHost } from "./ask";
import { consentsTo, invitationIsUnanswered } from "./conditions";
import { descriptionColumns, queueDescription } from "./description";
import { expireInvitations, refundInvitations } from "./expire";
import { lockMeetAsHost, type MeetRow, refuseIfStarted } from "./lock";
import { inviteAudience } from "./open";
import { columnsOfPlan } from "./plan";
import { stateBySeats, updateMeet } from "./seats";

/** What people agreed to by joining. A type that is its description has that among them. */
function changedTerms(before: MeetRow, after: MeetRow): (keyof MeetRow)[] {
  const terms: (keyof MeetRow)[] = ["type", "dishId", "startsAt"];
  if (meetTypeRules[before.type].needsDescription) terms.push("description");
  return terms.filter((term) => before[term]?.valueOf() !== after[term]?.valueOf());
}

/** Automatic invitations were chosen for the old dish and type, and the new type may need consent. */
async function withdrawUnsuitedInvitations(context: Context, meet: MeetRow): Promise<void> {
  const lacksConsent = sql`not exists (
    select from ${users} where ${users.id} = ${invitations.toUserId} and ${consentsTo(meet.type)}
  )`;
  const unsuited = and(
    eq(invitations.meetId, meet.id),
    invitationIsUnanswered,
    ne(invitations.reason, "planned"),
    or(eq(invitations.reason, "nearby"), lacksConsent),
  );
  await refundInvitations(context, unsuited);
  await expireInvitations(context, unsuited);
}

async function changeAskedCoHost(
  context: ViewerContext,
  meet: MeetRow,
  coHostId: string | null | undefined,
): Promise<void> {
  if (meet.coHostId || coHostId === undefined) return;
  const asking = and(
    eq(invitations.meetId, meet.id),
    eq(invitations.reason, "co_host"),
    invitationIsUnanswered,
  );
  const [asked] = await context.db.select().from(invitations).where(asking);
  if (asked?.toUserId === coHostId) return;
  await expireInvitations(context, asking);
  if (coHostId) await askCoHost(context, meet, coHostId);
}

export async function editMeet(context: ViewerContext, id: string, plan: MeetPlan): Promise<void> {
  const before = await lockMeetAsHost(context, id);
  refuseIfStarted(before, context.now);
  const seats = before.audience === "unlisted" ? MIN_SEATS : (plan.seats ?? before.seats);
  const rewritten = (plan.description || null) !== before.description;
  const changes = {
    ...(await columnsOfPlan(context, { ...plan, seats }, before)),
    ...(rewritten && descriptionColumns(plan.description)),
  };
  const after = { ...before, ...changes };
  const terms = changedTerms(before, after);
  if (terms[0] && before.seatsTaken > hostIdsOf(before).length) {
    throw fieldProblem(terms[0], "This cannot change once a guest has joined.", "meet_locked");
  }

  const isDraft = meetTypeRules[after.type].needsDescription && after.descStatus !== "approved";
  const isRetargeted = terms.includes("type") || terms.includes("dishId");
  const meet = await updateMeet(context, before, {
    ...changes,
    state: isDraft ? "draft" : stateBySeats(before.seatsTaken, seats),
    nextBatchAt: isRetargeted ? null : before.nextBatchAt,
  });
  if (rewritten || terms.includes("startsAt")) await queueDescription(context, meet);
  if (isRetargeted) await withdrawUnsuitedInvitations(context, meet);
  await changeAskedCoHost(context, meet, plan.coHostId);
  await announceChange(context, meet);
  await inviteAudience(context, meet);
}
