import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { authorOnCard, dishOnCard, placeOnCard } from "@dish/api/services/queue/cards";
import type {
  ContentHandler,
  ReportedTarget,
  ReportHandler,
  ResultSubject,
} from "@dish/api/services/queue/handlers";
import { needsWords } from "@dish/domain/meets/types";
import { and, eq, gt, inArray } from "drizzle-orm";
import { announceChange, dishNameOf } from "./announce";
import { callOff } from "./cancel";
import { meetIsAnnounced, meetIsStillOn } from "./conditions";
import { textOf } from "./description";
import { lockMeets, lockPeopleOf, type MeetRow, readVisibleMeet } from "./lock";
import { inviteAudience } from "./open";
import { stateBySeats, updateMeet } from "./seats";

async function meetCards({ db }: Context, ids: string[]): Promise<Map<string, ReportedTarget>> {
  const rows = await db
    .select({
      id: meets.id,
      words: { title: meets.title, description: meets.description },
      startsAt: meets.startsAt,
      author: authorOnCard,
      dish: dishOnCard,
      place: placeOnCard,
    })
    .from(meets)
    .innerJoin(users, eq(users.id, meets.hostId))
    .innerJoin(dishes, eq(dishes.id, meets.dishId))
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(inArray(meets.id, ids));
  return new Map(
    rows.map(({ id, words, startsAt, author, dish, place }) => [
      id,
      {
        text: textOf(words),
        author,
        photoUrl: null,
        startsAt: startsAt.toISOString(),
        dish: { ...dish, isNew: false },
        place,
      },
    ]),
  );
}

async function settleDescription(
  context: Context,
  id: string,
  changesOf: (meet: MeetRow) => Partial<MeetRow>,
): Promise<ResultSubject> {
  const before = onlyRow(await lockMeets(context, eq(meets.id, id)));
  const meet = await updateMeet(context, before, {
    ...changesOf(before),
    revision: before.revision + 1,
  });
  await announceChange(context, meet);
  if (before.state === "draft") await inviteAudience(context, meet);
  return { subject: await dishNameOf(context, meet) };
}

export const meetContent: ContentHandler = {
  cards: meetCards,
  approve: (context, { targetId }) =>
    settleDescription(context, targetId, ({ state, startsAt, seatsTaken, seats }) => ({
      descStatus: "approved",
      state: state === "draft" && startsAt > context.now ? stateBySeats(seatsTaken, seats) : state,
    })),
  async reject(context, { targetId }, reason) {
    const subject = await settleDescription(context, targetId, () => ({
      descStatus: "rejected",
      descRejectionReason: reason,
    }));
    // Words that are taken down after the meet opened leave nothing to say what it is.
    const isOpen = and(eq(meets.id, targetId), meetIsAnnounced, gt(meets.startsAt, context.now));
    const [meet] = await lockMeets(context, isOpen);
    if (meet && needsWords(meet.type)) await callOff(context, meet, { reason });
    return subject;
  },
};

export const meetReports: ReportHandler<"meet"> = {
  requireVisible: readVisibleMeet,
  cards: meetCards,
  async act(context, id, _action, reason) {
    await lockPeopleOf(context, id);
    const [meet] = await lockMeets(context, and(eq(meets.id, id), meetIsStillOn(context.now)));
    if (meet) await callOff(context, meet, { reason });
  },
};
