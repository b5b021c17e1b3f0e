import { lockUser, saveUser } from "@dish/api/services/core/users";
import { discardMedia } from "@dish/api/services/media/attach";
import type { ContentHandler } from "@dish/api/services/queue/handlers";
import { cardsOfPeople } from "./cards";

export const nameContent: ContentHandler = {
  cards: (context, ids) =>
    cardsOfPeople(context, ids, "photoId", (user) => ({
      text: user.submittedName,
      photoUrl: null,
      earlierText: user.displayName,
    })),
  async approve(context, { authorId }) {
    const { submittedName, displayName } = await lockUser(context, authorId);
    await saveUser(context, authorId, {
      displayName: submittedName ?? displayName,
      submittedName: null,
    });
    return {};
  },
  async reject(context, { authorId }, reason) {
    await saveUser(context, authorId, { nameRejection: reason });
    return {};
  },
};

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
  raises: ["photos"],
  cards: (context, ids) =>
    cardsOfPeople(context, ids, "submittedPhotoId", (_user, photoUrl) => ({
      text: null,
      photoUrl,
    })),
  async approve(context, { authorId }) {
    const { photoId, submittedPhotoId } = await lockUser(context, authorId);
    await discardMedia(context, photoId);
    await saveUser(context, authorId, { photoId: submittedPhotoId, submittedPhotoId: null });
    return {};
  },
  async reject(context, { authorId }, reason) {
    const { submittedPhotoId } = await lockUser(context, authorId);
    await discardMedia(context, submittedPhotoId);
    await saveUser(context, authorId, { submittedPhotoId: null, photoRejection: reason });
    return {};
  },
};
