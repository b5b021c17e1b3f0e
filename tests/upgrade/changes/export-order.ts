import type { Change } from "../support/compare";

const LISTS = ["wantToTry", "friends", "interestedIn", "unlockedPhotosOf", "blocked", "meets"];

const keyOf = ({ startsAt = "", id, dishId }) => `${startsAt} ${id ?? dishId}`;

export const changes: Change[] = [
  {
    why: "An export's lists have a fixed order, which the release left to the database",
    path: /^\/account\/export$/,
    adjust({ released, today }) {
      for (const { body } of [released, today])
        for (const list of LISTS)
          body[list]?.sort((one, other) => keyOf(one).localeCompare(keyOf(other)));
    },
  },
];
