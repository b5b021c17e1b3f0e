import type { Stage } from "./stage";

const EVERY_TYPE = ["friendly", "romantic", "professional", "leisure", "other"];

export async function meetEachOther({ person, approve, reject }: Stage) {
  const [ana, ben, chloe, dev, emma, farid, gia] = "ana ben chloe dev emma farid gia"
    .split(" ")
    .map(person);

  for (const buyer of [ana, ben, chloe, dev]) {
    await buyer.does("POST", "/coins/purchases", { productId: "coins-5000", receipt: buyer.id });
  }
  for (const buyer of [ana, chloe, dev]) {
    await buyer.once("/coins/spend", { kind: "premium", period: "month" });
  }

  const home = { homeLat: 48.86, homeLng: 2.35, cuisineLikes: ["french", "japanese"] };
  await emma.does("PATCH", "/account", { ...home, meetTypes: EVERY_TYPE });
  await farid.does("PATCH", "/account", home);
  await ana.does("PATCH", "/account", { cuisineLikes: ["french", "thai"] });

  for (const one of [ana, ben, chloe]) {
    await one.does("PATCH", "/account", {
      bio: "Toujours un dessert 🍮",
      mediaId: await one.upload(),
    });
    await approve(one.id, "bio");
    await approve(one.id, "profile_photo");
  }
  await dev.does("PATCH", "/account", { bio: "Call me on 01 99 00 12 34" });
  await reject(dev.id, "No phone numbers", "bio");
  await ben.once("/coins/spend", { kind: "unlock", refId: ana.id });

  const { token } = await ana.does("POST", "/friend-links");
  for (const friend of [ben, chloe]) await friend.does("POST", `/friend-links/${token}/accept`);
  for (const [from, to] of [
    [ana, dev],
    [dev, ana],
    [emma, ana],
    [gia, ben],
  ]) {
    await from.does("POST", "/interests", { toId: to.id });
  }
}

export async function misbehave({ person, ids }: Stage) {
  const [ana, ben, emma, gia, sam, zoe, morgan] = "ana ben emma gia sam zoe morgan"
    .split(" ")
    .map(person);
  const report = (by, targetType: string, targetId: string) =>
    by.does("POST", "/reports", { targetType, targetId, reason: `This ${targetType} is wrong` });
  async function resolve(targetType: string, targetId: string, action: string) {
    await report(emma, targetType, targetId);
    const resolution = { targetType, targetId, action, reason: "Against the rules" };
    await morgan.does("POST", "/moderation/reports/resolution", resolution);
  }

  await resolve("user", sam.id, "suspend");
  await resolve("review", ids.reviews.removed, "remove");
  await resolve("review", ids.reviews.boosted, "dismiss");
  await resolve("dish", ids.dishes.retired, "retire");
  await resolve("meet", ids.meets.cancelledByModerator, "cancel");

  await report(gia, "review", ids.reviews.reported);
  await report(emma, "review", ids.reviews.reported);
  await report(zoe, "user", ben.id);
  await report(gia, "meet", ids.meets["leisure open"]);
  await report(gia, "dish", ids.dishes.tiramisu);

  await gia.does("POST", "/blocks", { blockedId: ana.id });
  await gia.does("POST", "/blocks", { blockedId: zoe.id });
  await zoe.does("DELETE", "/account");

  await ben.does("PATCH", "/account", { bio: "A bio that waits", mediaId: await ben.upload() });
  await ana.does("POST", "/account/achievements/reviews-1/celebration");
  await ana.does("PUT", "/account/badges", { codes: ["reviews-10", "cuisines-5"] });
  const notifications = await ana.items("/account/notifications");
  await ana.does("POST", "/account/notifications/read", { upToId: notifications[4].id });
  ids.others.friendLink = (await ben.does("POST", "/friend-links")).token;
  ids.others.unusedUpload = await emma.upload();
}
