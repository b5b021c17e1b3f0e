import type { Stage } from "./stage";

const PLANS = {
  friendly: { choices: { mood: "lively" }, payer: "split" },
  romantic: { choices: { format: "date" }, seats: 2 },
  professional: { choices: { field: "design", length: "90" }, language: "fr" },
  leisure: { choices: { activity: "museum" }, payer: "host" },
  other: { description: "Sketching what we eat" },
};

function hosting({ person, approve, inHours, ids }: Stage, firstInHours: number) {
  let hours = firstInHours;
  return async (name: string, as: string, type: string, plan = {}, guests: string[] = []) => {
    hours += 4;
    const { id } = await person(as).once("/meets", {
      dishId: ids.dishes.creme,
      startsAt: inHours(hours),
      type,
      ...PLANS[type],
      ...plan,
    });
    ids.meets[name] = id;
    if (type === "other" && !name.includes("draft")) await approve(id);
    for (const guest of guests) await person(guest).once(`/meets/${id}/join`);
    return id;
  };
}

export async function holdPastMeets(stage: Stage) {
  const host = hosting(stage, 0);
  for (const type of Object.keys(PLANS)) {
    const guests = type === "romantic" ? ["dev"] : ["chloe", "dev"];
    const id = await host(`${type} done`, "ana", type, {}, guests);
    await stage.person("dev").does("PUT", `/meets/${id}/attendance`, { attendance: "confirmed" });
  }
  await host("doneWithClosed", "zoe", "friendly", { dishId: stage.ids.dishes.ramen }, ["farid"]);
  await host("doneAlone", "ben", "friendly");
  await host("draft that lapsed", "ben", "other");
}

export async function holdComingMeets(stage: Stage) {
  const { person, reject, ids } = stage;
  const host = hosting(stage, 20);
  const [ana, ben, chloe, dev, farid, gia] = "ana ben chloe dev farid gia".split(" ").map(person);
  const invite = (meetId: string, { id }) =>
    ben.once("/coins/spend", { kind: "invite", refId: id, meetId });
  const elsewhere = { dishId: ids.dishes.carbonara };

  for (const type of Object.keys(PLANS)) {
    await host(`${type} open`, "ben", type, {}, type === "romantic" ? [] : ["chloe"]);
    await host(`${type} full`, "ana", type, { ...elsewhere, seats: 2 }, ["dev"]);
    const cancelled = await host(`${type} cancelled`, "ben", type, elsewhere);
    if (type === "friendly") await invite(cancelled, dev);
    await chloe.does("POST", `/meets/${cancelled}/join`);
    await ben.does("POST", `/meets/${cancelled}/cancel`);
  }
  await host("other draft", "ben", "other");
  await reject(await host("rejected draft", "ben", "other", elsewhere), "Say what it is");
  await host("waitingDescription", "ben", "friendly", { ...elsewhere, description: "Bring cards" });
  await host("cancelledByModerator", "ben", "friendly", elsewhere, ["dev"]);

  await invite(ids.meets["friendly open"], gia);
  await invite(ids.meets["leisure open"], dev);
  await dev.does("POST", `/meets/${ids.meets["leisure open"]}/join`);
  const [invitation] = await farid.items("/invitations");
  await farid.does("POST", `/invitations/${invitation.id}/decline`);
  await chloe.does("PUT", `/meets/${ids.meets["friendly open"]}/attendance`, {
    attendance: "confirmed",
  });

  const among = { ...elsewhere, private: true, seats: 6 };
  await host("private", "ana", "friendly", { ...among, coHostId: ben.id }, ["ben"]);
  await host("askedCoHost", "ana", "leisure", { ...among, coHostId: chloe.id });
  await host("planned", "ana", "romantic", { ...elsewhere, withUserId: dev.id });

  const left = await host("leftAndRemoved", "ana", "friendly", elsewhere, ["farid", "emma"]);
  await farid.does("POST", `/meets/${left}/leave`);
  await ana.does("DELETE", `/meets/${left}/guests/${person("emma").id}`);
  await chloe.does("DELETE", `/meets/${ids.meets["friendly done"]}/afterwards`);
}
