import { expect, test } from "vitest";
import { decide, others, person, signIn } from "../support/world";

test("signing in again finds the same account", async () => {
  expect((await signIn("ana")).body.user.id).toBe(person("ana").id);
});

test("a block follows an account that was closed before the upgrade", async () => {
  const { body } = await signIn("zoe", { birthDate: "1990-05-17", displayName: "Zoé again" });
  expect(body.user.id).not.toBe(person("zoe").id);
  expect((await person("emma").get(`/users/${body.user.id}`)).status).toBe(200);
  expect((await person("gia").get(`/users/${body.user.id}`)).status).toBe(404);
});

test("a waiting bio and photo are published", async () => {
  const { id } = person("ben");
  const before = await person("ana").read(`/users/${id}`);
  for (const kind of ["bio", "profile_photo"]) await decide(id, { status: "approved" }, kind);
  const after = await person("ana").read(`/users/${id}`);
  expect(after.bio).toBe("A bio that waits");
  expect(after.photoUrl).not.toBe(before.photoUrl);
});

test("a friend link still makes friends", async () => {
  await person("olga").ok("POST", `/friend-links/${others.friendLink}/accept`);
  expect(await person("olga").all("/friends")).toMatchObject([{ id: person("ben").id }]);
});
