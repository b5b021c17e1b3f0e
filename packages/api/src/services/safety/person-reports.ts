import { readPerson } from "@dish/api/services/core/person";
import { lockUser } from "@dish/api/services/core/users";
import { cardsOfPeople } from "@dish/api/services/people/cards";
import type { ReportHandler } from "@dish/api/services/queue/handlers";
import { sanctions } from "./sanctions";

export const personReports: ReportHandler<"user"> = {
  requireVisible: readPerson,
  cards: (context, ids) =>
    cardsOfPeople(context, ids, "photoId", ({ id, displayName, bio: text }, photoUrl) => ({
      text,
      photoUrl,
      author: { id, displayName },
    })),
  async act(context, userId, action, reason) {
    const reported = await lockUser(context, userId);
    if (!reported.closedAt) await sanctions[action](context, reported, reason);
  },
};
