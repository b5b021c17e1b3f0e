import { randomUUID } from "node:crypto";
import { queueEntries } from "@dish/api/db/schema/moderation";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import { openIdIdentity } from "@dish/api/platform/identity";
import { createLogger } from "@dish/api/platform/logger";
import { memoryPhotoStore } from "@dish/api/platform/memory-photo-store";
import type { Platform } from "@dish/api/platform/platform";
import { approveAtOnce } from "@dish/api/platform/receipts";
import { startServer } from "@dish/api/server/start-server";
import { contextOf } from "@dish/api/services/core/context";
import { startSession } from "@dish/api/services/core/sessions";
import { placeTokens } from "@dish/api/services/search/place-index";
import { sweep } from "@dish/api/services/upkeep/sweep";
import { nameKey } from "@dish/domain/text/name-key";
import { and, eq } from "drizzle-orm";
import { afterAll } from "vitest";
import { createClient } from "./client";
import { openTestDatabase } from "./database";
import { createIssuer } from "./issuer";

export const PARIS = { lat: 48.8566, lng: 2.3522 };

/** The real routes on a fresh database, for one test file: `const server = await startTestServer()`. */
export async function startTestServer(overrides: Partial<Platform> = {}) {
  let now = new Date("2027-01-06T12:00:00Z");
  const issuer = await createIssuer();
  const platform: Platform = {
    database: await openTestDatabase(),
    clock: { now: () => now },
    photoStore: memoryPhotoStore(),
    identity: openIdIdentity([issuer.provider]),
    receiptVerifier: approveAtOnce,
    logger: createLogger("error"),
    secret: "a secret for tests alone, long enough",
    site: {
      publicUrl: null,
      trustedProxies: 0,
      minAppVersion: null,
      operator: { name: null, contact: null },
      mapStyleUrl: null,
      demo: null,
    },
    ...overrides,
  };
  const { db } = platform.database;
  const { origin: url, stop } = await startServer(platform, { sweepEveryMs: null });
  const nobody = createClient(url);
  afterAll(async () => {
    await stop();
    await platform.database.close();
  });

  /** Pass the `subject` of someone earlier to sign in as them again. */
  async function signUp({ displayName = "Test diner", subject = randomUUID() } = {}) {
    const { token, user } = await nobody.ok("POST", "/auth/session", {
      idToken: await issuer.idToken({ sub: subject }),
      signUp: { birthDate: "1990-05-17", displayName },
    });
    return { id: user.id, subject, token, displayName, ...createClient(url, token) };
  }

  async function signUpModerator() {
    const person = await signUp({ displayName: "Test checker" });
    await db.update(users).set({ moderator: true }).where(eq(users.id, person.id));
    return person;
  }

  const moderator = await signUpModerator();

  /** The queue entry that waits for this review, bio, meet, reply or claim. */
  async function entryFor(targetId: string, kind?: string) {
    const waiting = and(eq(queueEntries.targetId, targetId), eq(queueEntries.state, "waiting"));
    const entries = await db.select().from(queueEntries).where(waiting);
    const entry = entries.find((candidate) => !kind || candidate.kind === kind);
    if (!entry) throw new Error(`Nothing waits for ${targetId}.`);
    return entry;
  }

  async function decide(targetId: string, decision: object, kind?: string) {
    const path = `/moderation/queue/${(await entryFor(targetId, kind)).id}/decision`;
    // A session of its own, since the test may have moved the clock past the idle limit.
    const token = await startSession(contextOf(platform), moderator.id);
    return createClient(url, token).ok("POST", path, decision);
  }

  const approve = (targetId: string, kind?: string) =>
    decide(targetId, { status: "approved" }, kind);

  async function addPlace(place: Partial<typeof places.$inferInsert> = {}) {
    const name = place.name ?? "Test kitchen";
    const values = { source: "osm", name, nameKey: nameKey(name), ...PARIS, ...place };
    const [added] = await db
      .insert(places)
      .values({ ...values, tokens: placeTokens(values) })
      .returning();
    return added;
  }

  /** A pending review. Without `dishId` or `placeId` it is of a new dish at a new place in Paris. */
  async function postReview(author, fields: Record<string, unknown> = {}) {
    const placeId =
      fields.dishId || fields.placeId || fields.place ? undefined : (await addPlace()).id;
    return author.ok("POST", "/reviews", {
      rating: 4,
      ...(!fields.dishId && { dishName: "Test dish", cuisine: "french", placeId }),
      ...fields,
      mediaId: fields.mediaId ?? (await author.upload()),
    });
  }

  /** An approved review, with its `dishId`. */
  async function publishReview(author, fields: Record<string, unknown> = {}) {
    const { id } = await postReview(author, fields);
    await approve(id);
    return author.ok("GET", `/reviews/${id}`);
  }

  return {
    url,
    platform,
    db,
    issuer,
    nobody,
    moderator,
    signUp,
    signUpModerator,
    entryFor,
    approve,
    reject: (targetId: string, reason = "Not suitable", kind?: string) =>
      decide(targetId, { status: "rejected", reason }, kind),
    addPlace,
    postReview,
    publishReview,
    /** For calling a service directly. */
    context: () => contextOf(platform, url),
    now: () => now,
    setTime(instant: Date | string) {
      now = new Date(instant);
    },
    /** Moves the clock only. Rate limits follow it. */
    advance(ms: number) {
      now = new Date(now.getTime() + ms);
    },
    sweep: () => sweep(platform),
  };
}
