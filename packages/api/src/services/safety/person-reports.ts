import { Problem } from "@dish/api/problem";
import { readPerson } from "@dish/api/services/core/person";
import { lockUser } from "@dish/api/services/core/users";
import { cardsOfPeople } from "@dish/api/services/people/cards";
import type { ReportedTarget, ReportHandler } from "@dish/api/services/queue/handlers";
import { isSuspension } from "@dish/domain/moderation/kinds";
import { sanctions } from "./sanctions";

function closedCard(id: string): ReportedTarget {
  return { text: null, photoUrl: null, author: { id, displayName: "" } };
}

export const personReports: ReportHandler<"user"> = {
  requireVisible: readPerson,
  async cards(context, ids) {
    const open = await cardsOfPeople(
      context,
      ids,
      "photoId",
      ({ id, displayName, bio: text }, photoUrl) => ({
        text,
        photoUrl,
        author: { id, displayName },
      }),
    );
    return new Map(ids.map((id) => [id, open.get(id) ?? closedCard(id)]));
  },
  async act(context, userId, action, reason) {
    const reported = await lockUser(context, userId);
    if (reported.closedAt && !isSuspension(action)) {
      throw new Problem("conflict", "This account is closed, and can only be suspended.");
    }
    await sanctions[action](context, reported, reason);
  },
};
