import type { Stage } from "./stage";

export async function ownPlaces({ person, approve, reject, ids }: Stage) {
  const { places, dishes, reviews, others } = ids;
  const [olga, pia] = ["olga", "pia"].map(person);
  const claim = async (by, placeId: string) =>
    (await by.once("/claims", { placeId, mediaId: await by.upload(), note: "It is mine" })).id;
  const reply = async (id: string, text: string) =>
    (await olga.does("PUT", `/reviews/${id}/reply`, { text })).id;

  await approve(await claim(olga, places.etoile));
  await reject(await claim(pia, places.ramen), "The proof cannot be read");
  others.waitingClaim = await claim(pia, places.trattoria);

  await olga.does("POST", "/business/subscription", { productId: "owner-monthly", receipt: "r1" });
  await olga.does("PUT", `/dishes/${dishes.creme}/highlight`, { highlighted: true });
  await approve(await reply(reviews.boosted, "Merci !"));
  await approve(await reply(reviews.afterEdit, "We now serve it warm"));
  await approve(await reply(reviews.underWaitingEdit, "Do come again"));
  await reject(await reply(reviews["ana onion"], "You are wrong"), "Be polite");
  others.waitingReply = await reply(reviews.boosted, "Merci beaucoup !");
}
