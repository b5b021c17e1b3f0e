import { PUBLIC_URL, type Recording, readWhole, repeat, sha256 } from "../support/fixture";
import type { Stage } from "./stage";

const HERE = "lat=48.8566&lng=2.3522";
const VIEW = "bbox=2.2,48.8,2.5,48.9";

/** What everyone reads about themselves, by area. */
const OWN = {
  account: ["/account", "/account/export"],
  achievements: ["/account/achievements", "/account/passport"],
  business: ["/business", "/account/claims"],
  coins: ["/account/coin-transactions"],
  dishes: ["/account/saved-dishes"],
  meets: [
    ...["coming", "past", "afterwards"].map((when) => `/account/meets?when=${when}`),
    "/invitations",
  ],
  notifications: ["/account/notifications"],
  people: [
    "/friends",
    "/blocks",
    "/interests/mutual",
    "/interests/received",
    "/account/friend-link",
  ],
  reviews: ["/account/reviews"],
};

/** What the release answers once the story is told, refusals included. */
export async function record({ person, people, ids, writes, clock, origin }: Stage) {
  const reads: Recording["reads"] = [];
  async function read(area: string, as: string, ...paths: string[]) {
    for (const path of paths)
      reads.push({ area, as, path, ...(await readWhole(person(as), path)) });
    return reads.at(-1)?.body;
  }
  const nameOf = (id: string) => Object.keys(people).find((name) => people[name].id === id);

  for (const [as, { id }] of Object.entries(people)) {
    for (const [area, paths] of Object.entries(OWN)) await read(area, as, ...paths);
    for (const viewer of ["ana", "ben", "gia"]) await read("people", viewer, `/users/${id}`);
    await read("reviews", "emma", `/users/${id}/reviews`);
  }
  for (const as of ["ana", "dev"]) {
    for (const { code } of await person(as).items("/account/achievements")) {
      await read("achievements", as, `/account/achievements/${code}/evidence`);
    }
  }
  for (const id of Object.values(ids.reviews)) await read("reviews", "farid", `/reviews/${id}`);
  for (const id of Object.values(ids.dishes)) {
    await read("dishes", "farid", `/dishes/${id}`, `/dishes/${id}/photos`);
    await read("reviews", "farid", `/dishes/${id}/reviews`);
  }
  for (const as of ["dev", "gia"]) await read("reviews", as, `/dishes/${ids.dishes.creme}/reviews`);
  await read(
    "dishes",
    "farid",
    ...["", "&q=creme", "&q=piza", "&q=guanciale", "&cuisine=japanese", "&saved=true"].map(
      (filter) => `/dishes/list?${VIEW}${filter}`,
    ),
    `/dishes?${VIEW}&zoom=12`,
    `/dishes?${VIEW}&zoom=18`,
    `/dishes/trending?${HERE}`,
    `/dishes/${ids.dishes.creme}/related`,
  );
  for (const id of Object.values(ids.places)) {
    await read("places", "pia", `/places/${id}`, `/places/${id}/dishes`);
  }
  await read("places", "ben", `/places?${HERE}`, "/places?q=etoile");

  for (const id of Object.values(ids.meets)) {
    const { hostId } = await read("meets", "dev", `/meets/${id}`);
    for (const as of new Set([nameOf(hostId) ?? "ben", "emma"])) {
      await read("meets", as, `/meets/${id}`);
    }
  }
  for (const as of ["emma", "gia", "chloe"]) {
    await read("meets", as, `/meets?${HERE}`, `/dishes/${ids.dishes.carbonara}/meets`);
  }
  await read("meets", "ben", `/meets/${ids.meets["friendly open"]}/invitees`);
  await read("people", "emma", `/friend-links/${ids.others.friendLink}`);
  await read(
    "business",
    "olga",
    `/business/places/${ids.places.etoile}/reviews`,
    `/business/places/${ids.places.etoile}/dishes`,
    `/business/dishes/${ids.dishes.creme}/statistics`,
  );
  for (const list of ["queue", "reports", "log", "suspensions", "dishes"]) {
    await read("moderation", "morgan", `/moderation/${list}`);
  }

  const repeats: Recording["writes"] = [];
  for (const write of writes)
    repeats.push({ ...write, ...(await repeat(person(write.as), write)) });

  const photos: Recording["photos"] = {};
  const addresses = JSON.stringify(reads).match(new RegExp(`${PUBLIC_URL}/photos/[^"]+`, "g"));
  for (const address of new Set(addresses)) {
    const path = address.slice(PUBLIC_URL.length);
    const answer = await fetch(origin + path);
    if (!answer.ok) throw new Error(`${path} answered ${answer.status}.`);
    photos[path] = sha256(new Uint8Array(await answer.arrayBuffer()));
  }
  return { now: clock.now().toISOString(), people, ids, reads, writes: repeats, photos };
}
