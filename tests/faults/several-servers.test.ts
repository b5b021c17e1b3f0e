import { createClient } from "@dish/api/tests/support/client";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { runCommand, type ServerProcess } from "../support/command";
import { meetAt, publishReview, reviewOfNewDish } from "../support/content";
import { hasSeaweed, startSeaweed } from "../support/seaweed";
import { createSite, hasPostgres, type Person, type Site, signUp, tempPath } from "../support/site";

describe.runIf(hasPostgres && hasSeaweed)("two servers on one PostgreSQL and one S3 store", () => {
  let store: Awaited<ReturnType<typeof startSeaweed>>;
  let site: Site;
  let one: ServerProcess;
  let other: ServerProcess;
  let moderator: Person;

  /** At the same moment, and with no folder in common. */
  async function startBoth(ports: (string | undefined)[] = []) {
    [one, other] = await Promise.all(
      [0, 1].map((index) =>
        site.start(["serve"], {
          DATA_DIR: tempPath(`server-${index}`),
          ...(ports[index] && { PORT: ports[index] }),
        }),
      ),
    );
  }

  beforeAll(async () => {
    store = await startSeaweed(tempPath("store"));
    site = await createSite("postgres", store.settings);
    await startBoth();
    moderator = await signUp(one.url);
    await site.succeed("moderator", "add", moderator.id);
  });
  afterAll(() => store?.stop());

  it("carries an event and a photo from one to the other", async () => {
    const author = await signUp(one.url);
    const socket = await author.at(other.url).listen();
    const { photoUrl } = await publishReview(author, moderator);

    expect(await socket.waitFor("moderation.result")).toMatchObject({ status: "approved" });
    const photo = await fetch(photoUrl.replace(one.url, other.url));
    expect([photo.status, photo.headers.get("Content-Type")]).toEqual([200, "image/webp"]);
  });

  it("closes a socket on one when its session ends on the other", async () => {
    const person = await signUp(one.url);
    const socket = await person.at(other.url).listen();
    await person.ok("DELETE", "/auth/session");
    expect(await socket.closed).toBe(4401);
  });

  it("does a write once when its key reaches both at the same moment", async () => {
    const author = await signUp(one.url);
    const review = reviewOfNewDish(await author.upload());
    const answers = await Promise.all(
      [one, other, one, other].map(({ url }) =>
        author.at(url).post("/reviews", review, { "Idempotency-Key": "the same" }),
      ),
    );

    const [{ id }, ...rest] = await author.items("/account/reviews");
    expect(rest).toEqual([]);
    expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(4).fill([201, id]));
  });

  it("counts a person's writes on both against one limit", async () => {
    const person = await signUp(one.url);
    const answers = await Promise.all(
      Array.from({ length: 121 }, (_, turn) =>
        person.at((turn % 2 ? one : other).url).patch("/account", { usageStats: true }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(120).fill(200), 429]);
  });

  it("believes X-Forwarded-For only as far as TRUSTED_PROXIES says", async () => {
    const proxied = await site.start(["serve"], { TRUSTED_PROXIES: "1" });
    const clearCounts = () =>
      site.inspect(({ database }) => database.db.execute(sql`delete from rate_windows`));
    const signIn = async ({ url }: ServerProcess, forwarded: string) =>
      (
        await createClient(url).post(
          "/auth/session",
          { idToken: "no" },
          { "X-Forwarded-For": forwarded },
        )
      ).status;

    await clearCounts();
    for (let turn = 0; turn < 300; turn++) {
      expect(await signIn(turn % 2 ? one : other, `192.0.2.${turn % 250}`)).toBe(401);
      expect(await signIn(proxied, `192.0.2.${turn % 250}, 198.51.100.1`)).toBe(401);
    }
    expect(await signIn(one, "192.0.2.251")).toBe(429);
    expect(await signIn(proxied, "192.0.2.251, 198.51.100.1")).toBe(429);
    expect(await signIn(proxied, "198.51.100.2")).toBe(401);
    await Promise.all([clearCounts(), proxied.stop()]);
  });

  it("counts and rewards a meet once when both come back and sweep", async () => {
    const [host, guest] = await Promise.all([signUp(one.url), signUp(one.url)]);
    const { dishId } = await publishReview(moderator, moderator);
    const { id } = await host.ok("POST", "/meets", meetAt(dishId));
    await guest.ok("POST", `/meets/${id}/join`);

    await Promise.all([one.stop(), other.stop()]);
    await site.inspect(({ database }) =>
      database.db.execute(sql`update meets set starts_at = now() - interval '4 hours'`),
    );
    await startBoth([one, other].map(({ url }) => new URL(url).port));

    await vi.waitUntil(async () => (await host.ok("GET", `/meets/${id}`)).state === "done", 20_000);
    // Stopping waits for a sweep that is under way.
    await other.stop();
    expect(await host.ok("GET", "/account")).toMatchObject({ participations: 1, coins: 40 });
    expect(await guest.ok("GET", "/account")).toMatchObject({ participations: 1, coins: 0 });
  });

  it("does not start with a wrong key for the store", async () => {
    const env = { ...site.env, S3_SECRET_ACCESS_KEY: "wrong" };
    expect(await runCommand(["serve"], env)).toEqual({
      code: 1,
      output: "Check the S3_* settings: The photo store answered 403 (SignatureDoesNotMatch).\n",
    });
  });
});
