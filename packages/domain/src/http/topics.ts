/** What a read shows and a write or an event changes, so that a client reads again only that. */
export const allTopics = [
  "account",
  "achievements",
  "business",
  "coins",
  "dishes",
  "meets",
  "moderation",
  "notifications",
  "people",
  "places",
  "reviews",
  "saved",
] as const;

export type Topic = (typeof allTopics)[number];

export function shareTopic(some: readonly Topic[], others: readonly Topic[]): boolean {
  return some.some((topic) => others.includes(topic));
}
