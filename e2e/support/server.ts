import { openEmbeddedDatabase } from "@dish/api/db/embedded";
import { openPostgresDatabase } from "@dish/api/db/postgres";
import { earnedAchievements } from "@dish/api/db/schema/achievements";
import { createLogger } from "@dish/api/platform/logger";
import { memoryPhotoStore } from "@dish/api/platform/memory-photo-store";
import { asDemo } from "@dish/api/server/as-demo";
import { startServer } from "@dish/api/server/start-server";
import { sweep } from "@dish/api/services/upkeep/sweep";
import { createDatabaseIn } from "@dish/api/tests/support/test-cluster";
import { eq } from "drizzle-orm";
import { peopleOf } from "./people";
import { reviewsOf } from "./reviews";

async function openDatabase() {
  const cluster = process.env.E2E_CLUSTER_URL;
  return cluster ? openPostgresDatabase(await createDatabaseIn(cluster)) : openEmbeddedDatabase();
}

/** The real server in this process, on an empty database, with the demo's sign-in and billing. */
export async function startTestServer() {
  let aheadMs = 0;
  const { platform, provider } = asDemo({
    database: await openDatabase(),
    clock: { now: () => new Date(Date.now() + aheadMs) },
    photoStore: memoryPhotoStore(),
    logger: createLogger("error"),
    secret: "a secret for browser tests only",
    site: {
      publicUrl: null,
      trustedProxies: 0,
      minAppVersion: null,
      mapStyleUrl: null,
      operator: {
        name: "Test Operator",
        contact: "operator@example.org",
        governingLaw: "France",
        reviewCheckDays: 3,
      },
      demo: null,
    },
  });
  const { origin, stop } = await startServer(platform, {
    demo: { reach: "loopback", provider },
    sweepEveryMs: null,
  });
  const people = peopleOf(platform, origin);

  return {
    origin,
    platform,
    db: platform.database.db,
    now: platform.clock.now,
    /** Moves the server's clock, not the browser's, and does what has fallen due. */
    async advance(ms: number) {
      aheadMs += ms;
      await sweep(platform);
    },
    /** So that what a test's set-up earned does not cover the first screen. */
    async skipCelebrations(userId: string) {
      const theirs = eq(earnedAchievements.userId, userId);
      await platform.database.db.update(earnedAchievements).set({ celebrated: true }).where(theirs);
    },
    ...people,
    ...reviewsOf(platform, people.moderator),
    async stop() {
      await stop();
      await platform.database.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
