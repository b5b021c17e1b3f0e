import { type Change, objectsIn } from "../support/compare";
import { reviews } from "../support/world";

const edits = [reviews.waitingEdit, reviews.rejectedEdit];

export const changes: Change[] = [
  {
    why: "An edit is a version of its review, and no longer evidence of its own",
    path: /^\/account\/achievements\/[\w-]+\/evidence/,
    adjust({ released }) {
      for (const list of objectsIn(released.body)) {
        list.items &&= list.items.filter(({ id }) => !edits.includes(id));
      }
    },
  },
  {
    why: "An edit that waits is no dish on its way into the passport",
    path: /^\/account\/passport/,
    adjust({ released, as }) {
      if (as === "dev") released.body.items.find(({ cuisine }) => cuisine === "french").pending = 0;
    },
  },
];
