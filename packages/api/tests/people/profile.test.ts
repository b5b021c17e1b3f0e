import { describe, expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { peopleOn, statusOf } from "./support";

const server = await startTestServer();
const { signUp, sendPhoto, befriend, sanction } = peopleOn(server);
const stranger = await signUp();
const seenBy = (viewer, person) => viewer.ok("GET", `/users/${person.id}`);

describe("a bio", () => {
  test("shows once approved, and stays while its replacement waits or is rejected", async () => {
    const ana = await signUp();
    const sent = await ana.ok("PATCH", "/account", { bio: " Soup first. " });
    expect(sent).toMatchObject({ bio: "Soup first.", bioStatus: "pending" });
    expect((await seenBy(stranger, ana)).bio).toBeNull();
    await server.approve(ana.id, "bio");

    await ana.ok("PATCH", "/account", { bio: "Write to me at ana@example.com" });
    const queue = await server.moderator.items("/moderation/queue?kind=bio");
    expect(queue).toMatchObject([{ earlierText: "Soup first.", flags: ["contact_details"] }]);
    expect((await seenBy(stranger, ana)).bio).toBe("Soup first.");

    await server.reject(ana.id, "No addresses", "bio");
    expect((await seenBy(stranger, ana)).bio).toBe("Soup first.");
    expect(await ana.ok("GET", "/account")).toMatchObject({
      bio: "Write to me at ana@example.com",
      bioStatus: "rejected",
      bioRejection: "No addresses",
    });
  });

  test("cannot be approved in a version that the moderator did not see", async () => {
    const ana = await signUp();
    await ana.ok("PATCH", "/account", { bio: "Harmless" });
    const seen = await server.entryFor(ana.id, "bio");
    await ana.ok("PATCH", "/account", { bio: "Swapped in" });
    const decision = { status: "approved" };
    const answer = await server.moderator.post(`/moderation/queue/${seen.id}/decision`, decision);
    expect(answer.body.code).toBe("superseded");
    expect((await seenBy(stranger, ana)).bio).toBeNull();
  });

  test("is removed at once, with whatever waited", async () => {
    const ana = await signUp();
    await ana.ok("PATCH", "/account", { bio: "First" });
    await server.approve(ana.id, "bio");
    await ana.ok("PATCH", "/account", { bio: "Second" });
    expect(await ana.ok("PATCH", "/account", { bio: "" })).toMatchObject({ bioStatus: null });
    expect((await seenBy(stranger, ana)).bio).toBeNull();
    await expect(server.entryFor(ana.id, "bio")).rejects.toThrow("Nothing waits");
  });
});

describe("a profile photo", () => {
  test("is blurred for strangers, at an address that does not lead to the clear one", async () => {
    const ana = await signUp();
    const { photoUrl: clear, photoStatus } = await sendPhoto(ana);
    expect(photoStatus).toBe("pending");
    expect((await seenBy(stranger, ana)).photoUrl).toBeNull();

    await server.approve(ana.id, "profile_photo");
    const { photoUrl, photoBlurred } = await seenBy(stranger, ana);
    expect(photoBlurred).toBe(true);
    expect(await statusOf(photoUrl)).toBe(200);
    expect(await statusOf(photoUrl.replace("blur", "large"))).toBe(404);
    expect(await statusOf(clear.split("?")[0])).toBe(404);
  });

  test("is clear for a friend and with Premium", async () => {
    const [ana, friend] = [await signUp({ photo: true }), await signUp()];
    await befriend(ana, friend);
    for (const viewer of [friend, await signUp({ premium: true })]) {
      const { photoUrl, photoBlurred } = await seenBy(viewer, ana);
      expect(photoBlurred).toBe(false);
      expect(await statusOf(photoUrl)).toBe(200);
    }
  });

  test("stays until its replacement is approved, and then stops being served", async () => {
    const ana = await signUp({ photo: true });
    const first = (await seenBy(stranger, ana)).photoUrl;
    const rejected = await sendPhoto(ana);
    await server.reject(ana.id, "Not a person", "profile_photo");
    expect(await statusOf(rejected.photoUrl)).toBe(404);
    expect(await ana.ok("GET", "/account")).toMatchObject({ photoRejection: "Not a person" });

    expect(await sendPhoto(ana)).toMatchObject({ photoStatus: "pending", photoRejection: null });
    expect((await seenBy(stranger, ana)).photoUrl).toBe(first);
    await server.approve(ana.id, "profile_photo");
    expect((await seenBy(stranger, ana)).photoUrl).not.toBe(first);
    expect(await statusOf(first)).toBe(404);
  });

  test("must be one's own upload", async () => {
    const answer = await stranger.patch("/account", { mediaId: await server.moderator.upload() });
    expect(answer.body.code).toBe("media_expired");
  });
});

describe("preferences", () => {
  test("keep home to about a kilometre, and leave alone what is not sent", async () => {
    const ana = await signUp();
    const home = { homeLat: 48.85661, homeLng: 2.35222, cuisineLikes: ["thai", "thai"] };
    await ana.ok("PATCH", "/account", home);
    await ana.ok("PATCH", "/account", {});
    expect(await ana.ok("PATCH", "/account", { usageStats: true, coins: 99 })).toMatchObject({
      homeLat: 48.86,
      homeLng: 2.35,
      cuisineLikes: ["thai"],
      usageStats: true,
      coins: 0,
    });
  });

  test.each([
    { homeLat: 48.8 },
    { homeLat: 48.8, homeLng: null },
    { homeLat: 91, homeLng: 0 },
    { cuisineLikes: ["martian"] },
    { bio: "x".repeat(301) },
    { bio: "a\0b" },
  ])("refuse %j", async (changes) => {
    expect((await stranger.patch("/account", changes)).status).toBe(400);
  });
});

describe("a reported person", () => {
  test("can lose their name, bio and photo, and is told why", async () => {
    const ana = await signUp({ displayName: "Rude name", photo: true });
    await ana.ok("PATCH", "/account", { bio: "Rude bio" });
    await server.approve(ana.id, "bio");
    const { photoUrl } = await seenBy(stranger, ana);
    for (const action of ["reset_name", "remove_bio", "remove_photo"]) {
      expect((await sanction(ana, action, `Why ${action}`)).status).toBe(204);
    }
    expect(await seenBy(stranger, ana)).toMatchObject({
      displayName: expect.stringMatching(/^Gourmet \d{4}$/),
      bio: null,
      photoUrl: null,
    });
    expect(await statusOf(photoUrl)).toBe(404);
    const told = (await ana.items("/account/notifications")).map(({ reason }) => reason);
    expect(told.slice(0, 3)).toEqual(["Why remove_photo", "Why remove_bio", "Why reset_name"]);
  });

  test("is hidden while suspended, sees the reason, and comes back when it is lifted", async () => {
    const [ana, friend] = [await signUp(), await signUp()];
    await befriend(ana, friend);
    await sanction(ana, "suspend", "Spam");
    expect((await stranger.get(`/users/${ana.id}`)).status).toBe(404);
    expect(await friend.items("/friends")).toEqual([]);
    expect((await ana.ok("GET", "/account")).suspensionReason).toBe("Spam");
    expect((await ana.patch("/account", { bio: "Still here" })).body.code).toBe("suspended");
    const listed = await server.moderator.items("/moderation/suspensions");
    expect(listed).toMatchObject([{ id: ana.id, reason: "Spam" }]);

    const lift = `/moderation/suspensions/${ana.id}/lift`;
    await server.moderator.ok("POST", lift, { reason: "Appeal upheld" });
    expect(await friend.items("/friends")).toMatchObject([{ id: ana.id }]);
    const [logged] = await server.moderator.items("/moderation/log");
    expect(logged).toMatchObject({ action: "reinstate", reason: "Appeal upheld" });
    expect((await server.moderator.post(lift, { reason: "Again" })).status).toBe(404);
  });
});
