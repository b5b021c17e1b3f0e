import { getMeet } from "@dish/domain/meets/endpoints";
import { HOUR_MS } from "@dish/domain/time/durations";
import type { Page } from "@playwright/test";
import { button, choice, hostWithDish, words } from "./support/meets";
import type { TestServer } from "./support/server";
import { expect, expectAccessible, test } from "./support/test";

interface Table {
  server: TestServer;
  hosting: Page;
  joining: Page;
}

/** What is particular to a type. The steps between are the same for all. */
interface Journey {
  type: string;
  picks?: string[];
  details?(table: Table): Promise<void>;
  published?(table: Table): Promise<void>;
  join?(table: Table): Promise<void>;
  seated(table: Table): Promise<void>;
  afterwards(table: Table): Promise<void>;
}

async function joinFromInvitation({ joining }: Table) {
  await expect(words(joining, "Because you like French food nearby")).toBeVisible();
  await button(joining, "Join").click();
}

async function offersInterest({ joining }: Table) {
  await expect(words(joining, "Want to see someone again?")).toBeVisible();
}

const journeys: Journey[] = [
  {
    type: "Friendly",
    picks: ["New in town"],
    async seated({ hosting, joining }) {
      await expect(words(joining, "2 of you love Blanquette")).toBeVisible();
      await expect(words(joining, "You both loved Blanquette")).toBeVisible();
      await button(hosting, "I booked").click();
      await expect(words(joining, /^Table booked/)).toBeVisible();
    },
    async afterwards({ hosting, joining }) {
      await button(joining, "Stay in touch with Hugo").click();
      await expect(words(joining, "Friends, if they say so too")).toBeVisible();
      await button(hosting, "Stay in touch with Gaia").click();
      for (const page of [hosting, joining])
        await expect(words(page, /^Your friend$/)).toBeVisible();
    },
  },
  {
    type: "Romantic",
    published: ({ hosting }) => button(hosting, "Understood, host it").click(),
    async join({ hosting, joining }) {
      await joining.goto("/app/profile");
      await joining.getByRole("button", { name: /^Invitation preferences/ }).click();
      await joining.getByRole("checkbox", { name: "Romantic" }).click();
      await button(joining, "Save preferences").click();
      await joining.getByRole("switch", { name: /^Show my age by decade/ }).click();
      await expectAccessible(joining);
      await button(joining, "Save my answers").click();
      await expect(button(joining, "Save my answers")).toHaveCount(0);
      await joining.goto("/app/meets");
      await joining.getByRole("link", { name: "A date for two" }).click();
      await button(joining, "Ask to join").click();
      await button(joining, "Understood, go on").click();
      await expect(words(joining, "You asked to join")).toBeVisible();
      await expect(words(hosting, /^Gaia, \d0s$/)).toBeVisible();
      await expect(words(hosting, "You both loved Blanquette")).toBeVisible();
      await expectAccessible(hosting);
      await button(hosting, "Accept Gaia").click();
    },
    seated: ({ joining }) => expect(words(joining, "Tell someone where you will be")).toBeVisible(),
    afterwards: offersInterest,
  },
  {
    type: "Professional",
    picks: ["Design", "90 min"],
    async seated({ hosting, joining }) {
      await expect(words(joining, /19:30–21:00/).first()).toBeVisible();
      await choice(joining, "Tech").click();
      await choice(joining, "Hiring").click();
      await expect(words(hosting, "Guest · Tech · Hiring")).toBeVisible();
    },
    afterwards: ({ joining }) =>
      expect(button(joining, "Worth repeating? Host the next one")).toBeVisible(),
  },
  {
    type: "Leisure",
    picks: ["Museum after"],
    async details({ hosting }) {
      await hosting.getByRole("textbox", { name: "Where to afterwards?" }).fill("Musée Picasso");
      await button(hosting, "15 minutes later").click();
    },
    async seated({ server, hosting, joining }) {
      await expect(words(joining, "Picasso")).toHaveCount(0);
      await server.approveAll();
      await expect(words(joining, "Musée Picasso, 21:45")).toBeVisible();
      await choice(joining, "I’m staying").click();
      await expect(words(hosting, "Guest · Stays on")).toBeVisible();
    },
    afterwards: offersInterest,
  },
  {
    type: "Other",
    async published({ server, hosting }) {
      await expect(words(hosting, "This is required.")).toBeVisible();
      await hosting
        .getByRole("textbox", { name: "What do you have in mind?" })
        .fill("Bring a poem");
      await button(hosting, "Host this meet").click();
      await expect(words(hosting, "It opens, and invitations go out")).toBeVisible();
      await server.approveAll();
    },
    seated: ({ joining }) =>
      expect(joining.getByRole("heading", { name: "Bring a poem" })).toBeVisible(),
    afterwards: offersInterest,
  },
];

for (const { type, picks = [], join = joinFromInvitation, ...journey } of journeys) {
  test(`two people take a meet from hosting to afterwards: ${type}`, async ({ server, open }) => {
    test.slow();
    const dishName = `Blanquette ${type.slice(0, 3)}`;
    const { host, dishId } = await hostWithDish(server, "Hugo", dishName);
    const guest = await server.person("Gaia");
    await server.publishReview(guest, { dishId, rating: 5 });
    const hosting = await open(host, "/app/meets", { now: server.now() });
    const joining = await open(guest, "/app/meets", { now: server.now() });
    const table = { server, hosting, joining };
    async function catchUp() {
      for (const page of [hosting, joining]) {
        await page.clock.setSystemTime(server.now());
        await page.reload();
      }
    }

    await button(joining, "Set my tastes").click();
    await expect(joining.getByRole("checkbox", { name: "French" })).toBeChecked();
    await button(joining, "Save preferences").click();
    await expect(words(joining, "Your preferences are saved")).toBeVisible();

    await button(hosting, "Host").click();
    await button(hosting, "Dish, Pick a dish").click();
    await hosting.getByRole("dialog").getByRole("button", { name: dishName }).click();
    await hosting.getByLabel("Date and time").waitFor();
    await button(hosting, "Continue").click();
    await choice(hosting, new RegExp(`^${type}`)).click();
    for (const pick of picks) await choice(hosting, pick).click();
    await button(hosting, "Continue").click();
    await expect(words(hosting, "Few people nearby can be invited yet.")).toBeVisible();
    await journey.details?.(table);
    await button(hosting, "Host this meet").click();
    await journey.published?.(table);
    await expect(words(hosting, "Table not booked yet")).toBeVisible();

    await join(table);
    await expect(words(joining, "Your table word")).toBeVisible();
    await journey.seated(table);
    await expectAccessible(joining);

    const { startsAt } = await guest.call(getMeet, {
      params: { id: joining.url().split("/").at(-1) ?? "" },
    });
    await server.advance(Date.parse(startsAt) - server.now().getTime() - 5 * HOUR_MS);
    await catchUp();
    await button(joining, "I’m coming").click();
    await expect(hosting.getByRole("button", { name: /Gaia.*Confirmed/ })).toBeVisible();

    await server.advance(9 * HOUR_MS);
    for (const { id } of [host, guest]) await server.skipCelebrations(id);
    await catchUp();
    await button(joining, "Everyone").click();
    await expect(words(joining, "Thanks for saying who came.")).toBeVisible();
    await expect(button(joining, "Directions")).toHaveCount(0);
    await journey.afterwards(table);
    await expectAccessible(joining);
  });
}
