import { invitations, seatWishes } from "@dish/api/db/schema/meets";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type MeetPlan, MIN_SEATS } from "@dish/domain/meets/hosting";
import type { MeetTerm } from "@dish/domain/meets/meet";
import { meetTypeRules, needsWords } from "@dish/domain/meets/types";
import { and, eq } from "drizzle-orm";
import { hostIdsOf } from "./announce";
import { askCoHost } from "./ask";
import { invitationIsUnanswered } from "./conditions";
import { queueDescription, textOf, uncheckedWords, wordsOfPlan } from "./description";
import { unsendInvitations } from "./expire";
import { takeSeatFrom } from "./leave";
import { lockMeetAsHost, type MeetRow, refuseIfStarted } from "./lock";
import { inviteAudience } from "./open";
import { columnsOfPlan } from "./plan";
import { retargetInvitations } from "./retarget";
import { stateBySeats, updateMeet } from "./seats";
import { announceTerms, CORE_TERMS, changedTerms } from "./terms";
import { passSeatsOn } from "./waitlist";

function refuseIfLocked(before: MeetRow, after: MeetRow, terms: MeetTerm[]): void {
  if (before.seatsTaken === hostIdsOf(before).length) return;
  const isReworded = needsWords(before.type) && textOf(before) !== textOf(after);
  const field = terms.find((term) => CORE_TERMS.includes(term)) ?? (isReworded && "description");
  if (field)
    throw fieldProblem(field, "This cannot change once a guest has joined.", "meet_locked");
}

async function refuseToDropHeldSeats(
  { db }: Context,
  before: MeetRow,
  seats: number,
): Promise<void> {
  if (seats >= before.seats) return;
  const held = await db.$count(
    seatWishes,
    and(eq(seatWishes.meetId, before.id), eq(seatWishes.state, "held")),
  );
  if (seats < before.seatsTaken + held)
    throw fieldProblem("seats", "A seat is being held for someone.");
}

/** Nobody ends up in a romantic meet unasked, so the co-host gives up the seat and may come back. */
async function releaseCoHost(context: Context, meet: MeetRow): Promise<MeetRow> {
  if (!meet.coHostId || !meetTypeRules[meet.type].optIn) return meet;
  await context.db
    .delete(invitations)
    .where(and(eq(invitations.meetId, meet.id), eq(invitations.toUserId, meet.coHostId)));
  return takeSeatFrom(context, meet, meet.coHostId, {});
}

async function changeAskedCoHost(
  context: ViewerContext,
  meet: MeetRow,
  coHostId: string | null | undefined,
): Promise<void> {
  if (meet.coHostId || coHostId === undefined) return;
  const asking = and(eq(invitations.meetId, meet.id), eq(invitations.reason, "co_host"));
  const [asked] = await context.db
    .select()
    .from(invitations)
    .where(and(asking, invitationIsUnanswered));
  if (asked?.toUserId === coHostId) return;
  await unsendInvitations(context, asking);
  if (coHostId) await askCoHost(context, meet, coHostId);
}

export async function editMeet(context: ViewerContext, id: string, plan: MeetPlan): Promise<void> {
  const before = await lockMeetAsHost(context, id);
  refuseIfStarted(before, context.now);
  const seats = before.audience === "unlisted" ? MIN_SEATS : (plan.seats ?? before.seats);
  const words = wordsOfPlan(plan);
  // Rejected words that are saved unchanged stay rejected.
  const rewritten = words.title !== before.title || words.description !== before.description;
  const changes = {
    ...(await columnsOfPlan(context, { ...plan, seats }, before)),
    ...(rewritten && uncheckedWords(words)),
  };
  const after = { ...before, ...changes };
  const terms = changedTerms(before, after);
  refuseIfLocked(before, after, terms);
  await refuseToDropHeldSeats(context, before, seats);

  const isDraft = needsWords(after.type) && after.descStatus !== "approved";
  const isRetargeted = terms.includes("type") || terms.includes("dishId");
  const isMoved = terms.includes("startsAt") || terms.includes("dishId");
  let meet = await updateMeet(context, before, {
    ...changes,
    ...(isRetargeted && { nextBatchAt: null }),
    ...(isMoved && { booked: false, askedToBook: false, askedToConfirm: false }),
    state: isDraft ? "draft" : stateBySeats(before.seatsTaken, seats),
    revision: before.revision + 1,
  });
  if (rewritten || terms.includes("startsAt")) await queueDescription(context, meet);
  if (terms.includes("type")) meet = await releaseCoHost(context, meet);
  if (isRetargeted) await retargetInvitations(context, meet);
  await changeAskedCoHost(context, meet, plan.coHostId);
  await announceTerms(context, meet, terms);
  await passSeatsOn(context, meet);
  await inviteAudience(context, meet);
}
