import { invitations, meetMembers } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { type MeetTerm, meetTerms } from "@dish/domain/meets/meet";
import { meetTypeRules, takesRequests } from "@dish/domain/meets/types";
import { and, eq, ne } from "drizzle-orm";
import { announceChange, hopefulIdsOf, tell } from "./announce";
import { invitationWaits } from "./conditions";
import type { MeetRow } from "./lock";
import { seatOf } from "./seats";
import { endWishes } from "./waitlist";

/** With one of these changed it is another meal, so they are fixed once a guest has a seat. */
export const CORE_TERMS: readonly MeetTerm[] = ["type", "dishId", "startsAt"];

function termsOf(meet: MeetRow): Record<MeetTerm, unknown> {
  const { type, dishId, payer, language, title, choices, outingMinutes } = meet;
  const hasOuting = meetTypeRules[type].title === "outing";
  return {
    ...{ dishId, payer, language },
    type: `${type} ${takesRequests(meet)}`,
    startsAt: meet.startsAt.getTime(),
    outing: hasOuting && `${choices.activity} ${outingMinutes} ${title}`,
  };
}

export function changedTerms(before: MeetRow, after: MeetRow): MeetTerm[] {
  const [was, is] = [termsOf(before), termsOf(after)];
  const changed = meetTerms.filter((term) => was[term] !== is[term]);
  return before.type === after.type ? changed : changed.filter((term) => term !== "outing");
}

/** Tells the table and whoever was invited by name. Members may then leave at no cost. */
export async function announceTerms(
  context: Context,
  meet: MeetRow,
  terms: MeetTerm[],
): Promise<void> {
  const { db } = context;
  if (terms.length === 0) return announceChange(context, meet);
  const members = await db
    .select()
    .from(meetMembers)
    .where(and(eq(meetMembers.meetId, meet.id), ne(meetMembers.role, "host")));
  for (const { userId, changedTerms: earlier } of members) {
    await db
      .update(meetMembers)
      .set({ changedTerms: [...new Set([...earlier, ...terms])], attendance: null })
      .where(seatOf(meet.id, userId));
  }
  const hopefuls = await hopefulIdsOf(context, meet.id);
  const invited = await db
    .select({ userId: invitations.toUserId })
    .from(invitations)
    .where(and(eq(invitations.meetId, meet.id), invitationWaits, ne(invitations.reason, "nearby")));
  // They asked or queued for a meal that is no longer on offer.
  const isAnotherMeal = terms.some((term) => CORE_TERMS.includes(term));
  const turnedAway = isAnotherMeal ? await endWishes(context, meet) : [];
  await announceChange(context, meet);
  const news = { change: "changed", aboutUserId: meet.hostId } as const;
  const idsOf = (people: { userId: string }[]) => people.map(({ userId }) => userId);
  // Someone who had agreed to everything so far always hears. For the rest, repeats collapse.
  const agreed = idsOf(members.filter((member) => member.changedTerms.length === 0));
  const outsiders = [...idsOf(invited), ...turnedAway].filter((id) => hopefuls.includes(id));
  const rest = new Set([...idsOf(members), ...outsiders]);
  await tell(context, meet, { ...news, to: agreed });
  await tell(context, meet, {
    ...news,
    to: [...rest].filter((id) => !agreed.includes(id)),
    repeatKey: `terms:${meet.id}`,
  });
}
