import { seedDemo } from "@dish/api/demo/seed";
import { approveAtOnce } from "@dish/api/platform/receipts";
import { sweep } from "@dish/api/services/upkeep/sweep";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { sql } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { createSite } from "../support/site";

const SLOW_MS = 600_000;

it("fills the demo though interrupted, adds nothing on a restart, and is fresh weeks later", {
  timeout: SLOW_MS,
}, async () => {
  const site = await createSite();
  await site.inspect(async (base) => {
    let now = new Date();
    const platform = { ...base, receiptVerifier: approveAtOnce, clock: { now: () => now } };
    const complaints = vi.spyOn(platform.logger, "warn");
    const rows = async (query) => (await platform.database.db.execute(query)).rows;
    const census = async () =>
      (
        await rows(sql`select
        (select count(*) from dishes)::int as dishes,
        (select count(*) from reviews)::int as reviews,
        (select count(*) from reviews where status = 'approved' and created_at > ${addMs(now, -7 * DAY_MS)})::int as recent,
        (select count(*) from meets where state = 'open' and starts_at > ${now})::int as meets,
        (select count(*) from queue_entries where 'reused_photo' = any(flags))::int as lookalikes,
        (select count(*) from claims where status = 'pending')::int as claims`)
      )[0];

    const interrupt = (done: number) => {
      if (done === 10) throw new Error("interrupted");
    };
    await expect(seedDemo(platform, { onProgress: interrupt })).rejects.toThrow("interrupted");
    await seedDemo(platform);
    const first = await census();
    // The one lookalike is sent on purpose, to show the moderator its flag.
    expect(first).toMatchObject({ dishes: 163, claims: 1, lookalikes: 1 });
    expect(
      await rows(sql`select coins from users where display_name in ('Tom', 'Inès') order by 1`),
    ).toEqual([{ coins: 10 }, { coins: 30 }]);

    await seedDemo(platform);
    expect(await census()).toEqual(first);

    now = addMs(now, 40 * DAY_MS);
    expect(await census()).toMatchObject({ recent: 0, meets: 0 });
    await seedDemo(platform);
    await sweep(platform);
    const later = await census();
    expect(later.recent).toBeGreaterThanOrEqual(20);
    expect(later.meets).toBeGreaterThan(0);
    expect(complaints).not.toHaveBeenCalled();
  });
});
