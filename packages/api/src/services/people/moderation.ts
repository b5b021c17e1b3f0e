import { saveUser } from "../account/save-user";
import { grantEarnedAchievements } from "../achievements/grant";
import { lockUser } from "../coins/ledger";
import { discardMedia } from "../media/attach";
import type { ContentHandler, ReportHandler } from "../moderation/handlers";
import { cardsOfPeople } from "./cards";
import { readPerson } from "./person";
import { sanctions } from "./sanctions";

export const bioContent: ContentHandler = {
  cards: (context, ids) =>
    cardsOfPeople(context, ids, "photoId", (user) => ({
      text: user.submittedBio,
      photoUrl: null,
      earlierText: user.bio ?? undefined,
    })),
  async approve(context, { authorId }) {
    const { submittedBio } = await lockUser(context, authorId);
    await saveUser(context, authorId, { bio: submittedBio, submittedBio: null });
    return {};
  },
  // The text stays, for its author to mend.
  async reject(context, { authorId }, reason) {
    await saveUser(context, authorId, { bioRejection: reason });
    return {};
  },
};

export const profilePhotoContent: ContentHandler = {
  cards: (context, ids) =>
    cardsOfPeople(context, ids, "submittedPhotoId", (_user, photoUrl) => ({
      text: null,
      photoUrl,
    })),
  async approve(context, { authorId }) {
    const { photoId, submittedPhotoId } = await lockUser(context, authorId);
    await discardMedia(context, photoId);
    await saveUser(context, authorId, { photoId: submittedPhotoId, submittedPhotoId: null });
    await grantEarnedAchievements(context, authorId, ["photos"]);
    return {};
  },
  async reject(context, { authorId }, reason) {
    const { submittedPhotoId } = await lockUser(context, authorId);
    await discardMedia(context, submittedPhotoId);
    await saveUser(context, authorId, { submittedPhotoId: null, photoRejection: reason });
    return {};
  },
};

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
