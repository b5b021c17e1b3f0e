import { allTopics, type Topic } from "@dish/domain/http/topics";
import type { AppEvent, Notification } from "./events";

const changedBy: Record<AppEvent["type"], readonly Topic[]> = {
  refresh: allTopics,
  "moderation.result": allTopics,
  "office.waiting": ["moderation"],
  "place.mended": allTopics,
  "report.resolved": allTopics,
  "achievement.unlocked": ["achievements", "coins", "meets", "people", "reviews"],
  "achievement.useful": ["achievements"],
  "challenge.completed": ["account", "achievements", "coins"],
  "invitation.sent": ["meets"],
  "meet.updated": ["account", "achievements", "coins", "meets"],
  "interest.mutual": ["people"],
  "friend.added": ["meets", "people", "reviews"],
  "account.suspended": allTopics,
  "account.reinstated": allTopics,
  "account.renamed": ["account", "meets", "people", "reviews"],
};

/** What the person who gets this event should read again. */
export function topicsChangedBy(event: AppEvent | Notification): readonly Topic[] {
  // A later server may send a type that this app does not know.
  const topics = changedBy[event.type] ?? allTopics;
  return "id" in event ? [...topics, "notifications"] : topics;
}
