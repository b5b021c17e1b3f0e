import { hostMeet } from "@dish/domain/meets/endpoints";
import type { hostingSchema } from "@dish/domain/meets/hosting";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import type { Page } from "@playwright/test";
import type { z } from "zod";
import type { Person } from "./people";
import type { TestServer } from "./server";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const choice = (page: Page, name: string | RegExp) => page.getByRole("radio", { name });
export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function hostWithDish(server: TestServer, name: string, dishName: string, coins = 0) {
  const host = await server.person(name, { coins });
  const { dishId } = await server.publishReview(host, { dishName });
  return { host, dishId };
}

export function meetOf(
  server: TestServer,
  host: Person,
  plan: Partial<z.input<typeof hostingSchema>> & { dishId: string },
) {
  const startsAt = addMs(server.now(), 2 * HOUR_MS).toISOString();
  return host.call(hostMeet, { body: { type: "friendly", startsAt, ...plan } });
}
