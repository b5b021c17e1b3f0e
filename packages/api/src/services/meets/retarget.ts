import { invitations } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { takesRequests } from "@dish/domain/meets/types";
import { and, eq, exists, inArray, not, or, type SQL } from "drizzle-orm";
import { cuisineOf, wouldLike } from "./batches";
import { isInvitable } from "./conditions";
import { dropNoticesOf, unsendInvitations } from "./expire";
import type { MeetRow } from "./lock";

/** After a change of dish or type: each invitation stands, or stands again, only if it suits. */
export async function retargetInvitations(context: Context, meet: MeetRow): Promise<void> {
  const { db } = context;
  const toMeet = eq(invitations.meetId, meet.id);
  const invitee = (...where: (SQL | undefined)[]) =>
    exists(
      db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, invitations.toUserId), ...where)),
    );
  const suits = invitee(wouldLike(meet, await cuisineOf(context, meet)), isInvitable(meet));
  const automatic = and(toMeet, eq(invitations.reason, "nearby"));

  await db
    .update(invitations)
    .set({ state: "sent" })
    .where(and(automatic, eq(invitations.state, "withdrawn"), suits));
  const withdrawn = await db
    .update(invitations)
    .set({ state: "withdrawn" })
    .where(and(automatic, eq(invitations.state, "sent"), not(suits)))
    .returning();
  await dropNoticesOf(context, withdrawn);

  const unsuited = or(
    and(
      inArray(invitations.reason, ["personal", "friends", "co_host"]),
      not(invitee(isInvitable(meet))),
    ),
    takesRequests(meet) ? eq(invitations.reason, "co_host") : undefined,
  );
  await unsendInvitations(context, and(toMeet, unsuited));
}
