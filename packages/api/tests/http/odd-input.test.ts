import { expect, test } from "vitest";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { hostMeet } = peopleOn(server);

test("a NUL in the path of a request with an Idempotency-Key is not found", async () => {
  const ana = await server.signUp();
  const answer = await ana.post("/friend-links/a%00b/accept", {}, { "Idempotency-Key": "one" });
  expect(answer.status).toBe(404);
});

test.each([5e-324, 1e-200])("a coordinate of %d, too small to square, is 0", async (tiny) => {
  const ana = await server.signUp();
  const origin = await server.publishReview(ana, { place: { name: "Buoy", lat: 0, lng: 0 } });
  await hostMeet(ana, { dishId: origin.dishId });

  const near = `lat=${tiny}&lng=${tiny}`;
  const box = `bbox=${-tiny},${-tiny},${tiny},${tiny}`;
  for (const path of [
    `/places?${near}`,
    `/dishes/trending?${near}`,
    `/meets?${near}`,
    `/dishes?${box}`,
    `/dishes/list?${box}`,
    `/dishes/list?q=dish&bbox=${tiny},${tiny},${tiny},${tiny}`,
  ]) {
    const { status, body } = await ana.get(path);
    expect.soft([path, status, body.items?.length > 0]).toEqual([path, 200, true]);
  }
  await server.publishReview(ana, { place: { name: "Raft", lat: tiny, lng: tiny } });
});
