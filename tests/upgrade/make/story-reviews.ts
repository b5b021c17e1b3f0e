import type { Stage } from "./stage";

/** Ana's twelve: the name in `ids.dishes`, the dish, its cuisine and its place. */
const MENU = [
  ["creme", "Crème brûlée", "french", "etoile"],
  ["onion", "Soupe à l’oignon", "french", "etoile"],
  ["retired", "Coq au vin", "french", "etoile"],
  ["carbonara", "Carbonara", "italian", "trattoria"],
  ["tiramisu", "Tiramisu", "italian", "trattoria"],
  ["merged", "Spaghetti guanciale", "italian", "trattoria"],
  ["renamed", "Piza", "italian", "trattoria"],
  ["ramen", "Shoyu ramen", "japanese", "ramen"],
  ["gyoza", "Gyoza", "japanese", "ramen"],
  ["pho", "Phở bò", "vietnamese", "ramen"],
  ["padThai", "Pad thaï", "thai", "ramen"],
  ["bibimbap", "Bibimbap", "korean", "ramen"],
];

const PLACES = { etoile: "chez", trattoria: "trattoria", ramen: "ramen", empty: "comptoir" };

function reviewing({ person, approve, ids }: Stage) {
  async function post(name: string, as: string, fields: object) {
    const mediaId = await person(as).upload();
    const review = await person(as).once("/reviews", { mediaId, rating: 4, ...fields });
    ids.reviews[name] = review.id;
    return review;
  }
  async function publish(name: string, as: string, fields: object) {
    const { id } = await post(name, as, fields);
    await approve(id);
    return person(as).ok("GET", `/reviews/${id}`);
  }
  async function edit(name: string, as: string, earlier: string, fields: object) {
    const version = await person(as).once(`/reviews/${ids.reviews[earlier]}/versions`, fields);
    ids.reviews[name] = version.id;
    return version.id;
  }
  return { post, publish, edit };
}

export async function publishReviews(stage: Stage) {
  const { person, approve, ids } = stage;
  const { places, dishes } = ids;
  const { publish, edit } = reviewing(stage);
  for (const [name, q] of Object.entries(PLACES)) {
    places[name] = (await person("ana").items(`/places?q=${q}`))[0].id;
  }

  for (const [index, [name, dishName, cuisine, place]] of MENU.entries()) {
    const { dishId } = await publish(`ana ${name}`, "ana", {
      dishName,
      cuisine,
      placeId: places[place],
      rating: 5 - (index % 4),
      text: index % 3 ? `"${dishName}", \\ 🍮\nà refaire` : null,
      eatenOn: `2026-12-${10 + index}`,
    });
    dishes[name] = dishId;
  }

  await publish("boosted", "ben", { dishId: dishes.creme, rating: 5, text: "Crack!" });
  await publish("beforeEdit", "chloe", { dishId: dishes.creme, rating: 2, text: "Cold" });
  await publish("underWaitingEdit", "dev", { dishId: dishes.creme, rating: 3, text: "Fine" });
  await publish("underRejectedEdit", "emma", { dishId: dishes.onion, text: "Warming" });
  await publish("reported", "farid", { dishId: dishes.ramen, rating: 1, text: "Never again" });
  await publish("removed", "ben", { dishId: dishes.gyoza, rating: 1, text: "An insult" });
  await publish("deleted", "dev", { dishId: dishes.gyoza });
  await publish("ofMergedDish", "ben", { dishId: dishes.merged, text: "Peppery" });
  await publish("bySuspended", "sam", { dishId: dishes.ramen, text: "Salty" });
  await publish("byClosed", "zoe", { dishId: dishes.creme, text: "My last one" });
  const proposed = await publish("atProposedPlace", "gia", {
    dishName: "Falafel",
    cuisine: "lebanese",
    place: { name: "Le Kiosque Inventé", lat: 48.8575, lng: 2.359, address: "5 rue Imaginaire" },
  });
  places.proposed = proposed.placeId;
  dishes.falafel = proposed.dishId;

  stage.wait(24);
  const second = { rating: 4, text: "Better warm", mediaId: await person("chloe").upload() };
  await approve(await edit("afterEdit", "chloe", "beforeEdit", second));
  await person("dev").does("DELETE", `/reviews/${ids.reviews.deleted}`);
  await person("ben").once("/coins/spend", { kind: "boost", refId: ids.reviews.boosted });
  for (const dish of [dishes.creme, dishes.merged, dishes.retired, dishes.falafel]) {
    await person("farid").does("PUT", `/account/saved-dishes/${dish}`);
  }
  const morgan = person("morgan");
  await morgan.does("POST", `/moderation/dishes/${dishes.merged}/merge`, {
    intoId: dishes.carbonara,
  });
  await morgan.does("PATCH", `/moderation/dishes/${dishes.renamed}`, { name: "Pizza margherita" });
}

export async function leaveReviewsWaiting(stage: Stage) {
  const { reject, ids } = stage;
  const { places, dishes } = ids;
  const { post, edit } = reviewing(stage);

  await edit("waitingEdit", "dev", "underWaitingEdit", { rating: 5, text: "Great, after all" });
  const rude = await edit("rejectedEdit", "emma", "underRejectedEdit", { rating: 1, text: "Rude" });
  await reject(rude, "Not about the dish");
  await reject((await post("rejected", "farid", { dishId: dishes.onion })).id, "Not a dish");

  await post("pending", "emma", { dishId: dishes.ramen, text: "See https://blog.example" });
  await post("pendingToReject", "chloe", { dishId: dishes.gyoza });
  await post("pendingOfNewDish", "ana", {
    dishName: "Île flottante",
    cuisine: "french",
    placeId: places.etoile,
  });
  const { placeId } = await post("pendingAtNewPlace", "ben", {
    dishName: "Tacos al pastor",
    cuisine: "mexican",
    place: { name: "La Taquería Fictive", lat: 48.87, lng: 2.36 },
  });
  places.waiting = placeId;
}
