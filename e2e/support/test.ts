import { listAchievements } from "@dish/domain/achievements/endpoints";
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import { type Person, storedSession } from "./people";
import { startTestServer, type TestServer } from "./server";
import { watchForFaults } from "./watch";

interface OpenOptions extends BrowserContextOptions {
  /** Shows the achievements that were earned before the page opened. */
  celebrate?: boolean;
  /** Where the browser's clock starts. */
  now?: Date;
}

/** A browser of its own, signed in unless `person` is null. `/app/…` is the app; the rest, the website. */
type Open = (person: Person | null, path: string, options?: OpenOptions) => Promise<Page>;

interface Fixtures {
  /** One for each file. */
  server: TestServer;
  open: Open;
  /** What went wrong in the browsers so far. The test fails unless it ends empty. */
  faults: string[];
}

export const test = base.extend<Fixtures, { running: { file?: string; server?: TestServer } }>({
  running: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it
    async ({}, use) => {
      const running: { server?: TestServer } = {};
      await use(running);
      await running.server?.stop();
    },
    { scope: "worker" },
  ],

  server: async ({ running }, use, { file }) => {
    if (running.file !== file || !running.server) {
      await running.server?.stop();
      running.server = await startTestServer();
      running.file = file;
    }
    await use(running.server);
  },

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, "console errors, exceptions and outside requests").toEqual([]);
  },

  open: async ({ browser, server: { origin, skipCelebrations }, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path, { celebrate, now, ...options } = {}) => {
      if (person && !celebrate) {
        // Reading them grants what others' reviews have earned. A suspended person is refused.
        await person.call(listAchievements).catch(() => undefined);
        await skipCelebrations(person.id);
      }
      const client = path.startsWith("/app") ? "app" : "website";
      const stored = person ? await storedSession(person, client) : [];
      const context = await browser.newContext({
        baseURL: origin,
        permissions: options.geolocation ? ["geolocation"] : [],
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, origin, faults);
      if (now) await context.clock.setSystemTime(now);
      const page = await context.newPage();
      // `storageState` would start a second renderer, only to write these.
      const signIn = await page.addInitScript((items) => {
        for (const { name, value } of items) localStorage.setItem(name, value);
      }, stored);
      await page.goto(path);
      await signIn.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expectAccessible } from "./accessibility";
export { expect };
