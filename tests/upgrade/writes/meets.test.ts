import { expect, test } from "vitest";
import { decide, meets, person } from "../support/world";

test("a draft opens once its description is approved", async () => {
  await decide(meets["other draft"]);
  expect(await person("dev").read(`/meets/${meets["other draft"]}`)).toMatchObject({
    state: "open",
    description: "Sketching what we eat",
  });
});

test("a paid invitation can be accepted", async () => {
  const joined = await person("gia").ok("POST", `/meets/${meets["friendly open"]}/join`);
  expect(joined).toMatchObject({ myRole: "guest", invitation: null });
});

test("a friend who was asked becomes co-host", async () => {
  const joined = await person("chloe").ok("POST", `/meets/${meets.askedCoHost}/join`);
  expect(joined.myRole).toBe("co_host");
});

test("cancelling refunds an invitation that was paid before the upgrade", async () => {
  const ben = person("ben");
  const { coins } = await ben.read("/account");
  await ben.ok("POST", `/meets/${meets["leisure open"]}/cancel`);
  expect((await ben.read("/account")).coins).toBe(coins + 20);
});

test("leaving reopens a full meet", async () => {
  await person("dev").ok("POST", `/meets/${meets["professional full"]}/leave`);
  const meet = await person("ana").read(`/meets/${meets["professional full"]}`);
  expect(meet).toMatchObject({ state: "open", seatsLeft: 1 });
});

test("a removed guest stays out", async () => {
  const { body } = await person("emma").post(`/meets/${meets.leftAndRemoved}/join`);
  expect(body.code).toBe("cannot_join");
});

test("a stored meet has no title, booking or line, and its calendar file starts at sequence 0", async () => {
  const path = `/meets/${meets.leftAndRemoved}`;
  const ana = person("ana");
  expect(await ana.read(path)).toMatchObject({
    title: null,
    outingAt: null,
    booked: false,
    waiting: 0,
    changedTerms: [],
  });
  expect((await ana.read(`${path}/calendar`)).content).toContain("SEQUENCE:0");
  expect((await person("emma").read(path)).entry).toBe("removed");
});
