import { startTestServer } from "@dish/api/tests/support/server";
import { describe, expect, test } from "vitest";
import { peopleOn } from "./support";

const server = await startTestServer();
const { signUp, sendPhoto } = peopleOn(server);
const stranger = await signUp();
const shown = (person) => stranger.ok("GET", `/users/${person.id}`);
const change = (person, changes) => person.ok("PATCH", "/account", changes);
const waiting = async (person) =>
  (await server.moderator.items("/moderation/queue")).filter(
    ({ targetId }) => targetId === person.id,
  );

describe("a name", () => {
  test("changes once it is approved", async () => {
    const ana = await signUp({ displayName: "Anna" });
    expect(await change(ana, { displayName: " Ana " })).toMatchObject({
      displayName: "Anna",
      submittedName: "Ana",
    });
    expect(await waiting(ana)).toMatchObject([{ kind: "name", text: "Ana", earlierText: "Anna" }]);
    expect((await shown(ana)).displayName).toBe("Anna");
    await server.approve(ana.id, "name");
    expect((await shown(ana)).displayName).toBe("Ana");
    expect((await ana.ok("GET", "/account")).submittedName).toBeNull();
  });

  test("that the filter flags at sign-up is never shown unless approved", async () => {
    const rude = await signUp({ displayName: "Fuck you" });
    expect(await waiting(rude)).toMatchObject([{ kind: "name", flags: ["strong_language"] }]);
    expect((await server.publishReview(rude)).author.displayName).toMatch(/^Gourmet \d{4}$/);
    await server.reject(rude.id, "Insulting", "name");
    expect((await shown(rude)).displayName).toMatch(/^Gourmet/);
    expect((await rude.ok("GET", "/account")).nameRejection).toBe("Insulting");
  });

  test.each(["\u034F\u034F", "Moderator"])("%j is refused, new or changed", async (displayName) => {
    await expect(signUp({ displayName })).rejects.toThrow("displayName");
    expect((await stranger.patch("/account", { displayName })).status).toBe(400);
  });
});

test.each([
  ["bio", "bio", "bioRejection"],
  ["name", "displayName", "nameRejection"],
])("a rejected %s is not queued again until it changes", async (kind, field, rejection) => {
  const ana = await signUp();
  await change(ana, { [field]: "First try" });
  await server.reject(ana.id, "No", kind);
  expect((await change(ana, { [field]: "First try" }))[rejection]).toBe("No");
  expect(await waiting(ana)).toEqual([]);
  expect((await change(ana, { [field]: "Second try" }))[rejection]).toBeNull();
  expect(await waiting(ana)).toHaveLength(1);
  await change(ana, { withdraw: kind });
  expect(await waiting(ana)).toEqual([]);
});

test("a waiting or refused photo is dropped alone, and the published one stays", async () => {
  const ana = await signUp({ photo: true });
  const { photoUrl } = await ana.ok("GET", "/account");
  const published = { photoUrl, photoStatus: "approved", photoRejection: null };
  await sendPhoto(ana);
  expect(await change(ana, { withdraw: "photo" })).toMatchObject(published);
  expect(await waiting(ana)).toEqual([]);

  await sendPhoto(ana);
  await server.reject(ana.id, "Not you", "profile_photo");
  expect(await change(ana, { withdraw: "photo" })).toMatchObject(published);
  expect((await shown(ana)).photoUrl).toContain("blur.webp");
});

test("a bio keeps its words, but at most six lines", async () => {
  const ana = await signUp();
  expect((await change(ana, { bio: `Top${"\n".repeat(140)}End` })).bio).toBe("Top\n\nEnd");
  expect((await change(ana, { bio: [..."abcdefgh"].join("\n") })).bio).toBe("a\nb\nc\nd\ne\nf g h");
});

test("a profile says whether the viewer paid for its photo", async () => {
  const [ana, ben] = [await signUp({ photo: true }), await signUp({ coins: 30 })];
  await ben.ok("POST", "/coins/spend", { kind: "unlock", refId: ana.id });
  expect((await ben.ok("GET", `/users/${ana.id}`)).photoUnlocked).toBe(true);
  expect((await shown(ana)).photoUnlocked).toBe(false);
});
