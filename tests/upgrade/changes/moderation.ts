import { type Change, objectsIn } from "../support/compare";
import { person, reviews } from "../support/world";

const isOfficeNotice = ({ type }) => type === "office.waiting";

export const changes: Change[] = [
  {
    why: "A moderator is told that something waits",
    path: /^\/account\/(notifications|export)/,
    adjust({ released, today, as }) {
      if (as !== "morgan") return;
      const list = "items" in today.body ? "items" : "notifications";
      released.body[list].unshift(...today.body[list].filter(isOfficeNotice));
      if (list === "items") released.body.unreadCount += 1;
    },
  },
  {
    why: "The story's meets are over a day away, so they wait their turn in the queue",
    path: /^\/moderation\/queue/,
    adjust({ released }) {
      released.body.items?.sort((one, other) => one.createdAt.localeCompare(other.createdAt));
    },
  },
  {
    why: "A suspended person can read their subscription, to cancel it",
    path: /^\/business$/,
    adjust({ released, as }) {
      if (as === "sam")
        Object.assign(released, { status: 200, body: { places: [], subscription: null } });
    },
  },
  {
    why: "A suspended person's review keeps their name, so that they can be blocked",
    path: /\/reviews/,
    adjust({ released }) {
      const { id } = person("sam");
      for (const review of objectsIn(released.body)) {
        if (review.id !== reviews.bySuspended || review.author !== null) continue;
        Object.assign(review, { authorId: id, author: { id, displayName: "Sam", photoUrl: null } });
      }
    },
  },
];
