import { type Change, objectsIn } from "../support/compare";
import { meets } from "../support/world";

const REMINDERS = ["book_table", "confirm_seat"];

export const changes: Change[] = [
  {
    why: "A seat is kept for the friend who was asked to co-host",
    path: /meets|invitations/,
    adjust({ released, as }) {
      for (const meet of objectsIn(released.body)) {
        if (meet.id === meets.askedCoHost && meet.myRole === null && as !== "chloe")
          meet.seatsLeft--;
      }
    },
  },
  {
    why: "The open meets leave out one that the viewer was removed from",
    path: /^\/meets\?/,
    adjust({ released: { body }, as }) {
      if (as === "emma") body.items = body.items.filter(({ id }) => id !== meets.leftAndRemoved);
    },
  },
  {
    why: "A list holds five meets of one host at most",
    path: /^\/meets\?|^\/dishes\/[^/]+\/meets/,
    adjust({ released: { body } }) {
      if (!body.items) return;
      body.items = body.items.filter(
        (meet, at, all) =>
          all.slice(0, at).filter(({ hostId }) => hostId === meet.hostId).length < 5,
      );
    },
  },
  {
    why: "The first sweep reminds hosts to book and guests to confirm",
    path: /^\/account\/(notifications|export)/,
    adjust({ today: { body } }) {
      const list = body.items ?? body.notifications ?? [];
      for (const reminder of list.filter((notice) =>
        REMINDERS.includes((notice.event ?? notice).change),
      )) {
        list.splice(list.indexOf(reminder), 1);
        if ("unreadCount" in body) body.unreadCount--;
      }
    },
  },
];
