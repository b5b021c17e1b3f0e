import { invitations } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { fieldProblem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { areFriends, personVisibleTo } from "@dish/api/services/core/visibility";
import { interestIsMutual } from "@dish/api/services/people/ties";
import { takesRequests } from "@dish/domain/meets/types";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { isInvitable } from "./conditions";
import type { MeetRow } from "./lock";
import { countFreeSeats } from "./seats";

async function exists({ db, viewer }: ViewerContext, id: string, ...ties: SQL[]): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, id), personVisibleTo(viewer.id), ...ties))) > 0;
}

/** Held until `inviteAudience` finds the meet open. */
async function holdInvitation(
  { db, now, viewer }: ViewerContext,
  meet: MeetRow,
  toUserId: string,
  reason: "planned" | "co_host",
): Promise<void> {
  const held = { fromUserId: viewer.id, reason, state: "held", createdAt: now } as const;
  await db
    .insert(invitations)
    .values({ meetId: meet.id, toUserId, ...held })
    .onConflictDoUpdate({
      target: [invitations.meetId, invitations.toUserId],
      set: held,
      setWhere: inArray(invitations.reason, ["friends", "co_host"]),
    });
}

export async function askCoHost(context: ViewerContext, meet: MeetRow, id: string): Promise<void> {
  if (meet.audience !== "private") {
    throw fieldProblem("coHostId", "Only a private meet has a co-host.");
  }
  if (takesRequests(meet)) throw fieldProblem("coHostId", "A date for two has no co-host.");
  if (!(await exists(context, id, areFriends(context.viewer.id, users.id)))) {
    throw fieldProblem("coHostId", "A co-host is one of your friends.");
  }
  if (!(await exists(context, id, isInvitable(meet)))) {
    throw fieldProblem("coHostId", "This person cannot co-host this meet.", "cannot_co_host");
  }
  if (meet.state === "open" && (await countFreeSeats(context, meet.id)) === 0) {
    throw fieldProblem("coHostId", "The last seat is being held for someone.", "meet_full");
  }
  await holdInvitation(context, meet, id, "co_host");
}

/** A mutual interest is consent enough, so this does not ask what types the person is open to. */
export async function askPartner(context: ViewerContext, meet: MeetRow, id: string): Promise<void> {
  if (!(await exists(context, id, interestIsMutual(context.viewer.id, users.id)))) {
    throw fieldProblem("withUserId", "Planning a meet needs a mutual interest.", "cannot_invite");
  }
  await holdInvitation(context, meet, id, "planned");
}
