import { media } from "@dish/api/db/schema/media";
import { users } from "@dish/api/db/schema/users";
import { eq } from "drizzle-orm";
import { peopleOn } from "../people/support";

/** In every text that no moderator has approved. */
const UNCHECKED = "Unchecked";

/** Ana has something of every kind, published and pending, for others to try to reach. */
export async function buildWorld(server) {
  const { signUp, sendPhoto, befriend, hostMeet } = peopleOn(server);
  const ana = await signUp({ displayName: "Anastasia", photo: true });
  const friend = await signUp();
  await server.db.update(users).set({ birthDate: "1971-11-23" }).where(eq(users.id, ana.id));
  await ana.ok("PATCH", "/account", { bio: "Her bio", homeLat: 48.83, homeLng: 2.29 });
  await server.approve(ana.id, "bio");
  await ana.ok("PATCH", "/account", { bio: UNCHECKED });
  await sendPhoto(ana);

  const review = await server.publishReview(ana, { dishName: "Ramen", text: "Her review" });
  const { dishId } = review;
  await server.publishReview(friend, { dishId });
  const edit = await server.postReview(ana, { dishId, text: UNCHECKED });
  await server.postReview(ana, { placeId: review.placeId, dishName: `${UNCHECKED} ramen` });
  const proposal = await server.postReview(ana, {
    place: { name: `${UNCHECKED} kitchen`, lat: 48.857, lng: 2.352 },
  });

  const claim = async (placeId) =>
    ana.ok("POST", "/claims", { placeId, mediaId: await ana.upload(), note: UNCHECKED });
  const atHerPlace = await server.publishReview(friend);
  await server.approve((await claim(atHerPlace.placeId)).id);
  const pendingClaim = await claim(review.placeId);
  await ana.ok("PUT", `/reviews/${atHerPlace.id}/reply`, { text: UNCHECKED });

  await befriend(ana, friend);
  const meet = await hostMeet(ana, { dishId, description: UNCHECKED });
  await friend.ok("POST", `/meets/${meet.id}/join`);
  const draft = await hostMeet(ana, { dishId, type: "other", description: UNCHECKED });
  const privateMeet = await hostMeet(ana, { dishId, private: true });
  const invitation = (await friend.items("/invitations")).find(
    ({ meetId }) => meetId === privateMeet.id,
  );

  const photos = await server.db.select().from(media).where(eq(media.ownerId, ana.id));
  const isPublic = ({ access }) => access === "public";
  return {
    ana,
    friend,
    review,
    edit,
    proposal,
    atHerPlace,
    pendingClaim,
    meet,
    draft,
    privateMeet,
    invitation,
    unattachedId: await ana.upload(),
    link: await ana.ok("POST", "/friend-links"),
    entry: await server.entryFor(ana.id, "bio"),
    /** For nobody but Ana and the moderators. */
    secrets: [
      UNCHECKED,
      "1971-11-23",
      ":48.83,",
      ana.subject,
      draft.id,
      privateMeet.id,
      ...photos.filter((photo) => !isPublic(photo)).map(({ key }) => key),
    ],
    /** For strangers, and not for someone she has blocked. */
    traces: [
      ana.id,
      ana.displayName,
      "Her bio",
      "Her review",
      meet.id,
      ...photos.flatMap((photo) => (isPublic(photo) ? photo.key : photo.blurKey)),
    ],
  };
}
