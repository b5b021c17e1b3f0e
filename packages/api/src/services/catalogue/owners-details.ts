import { isDeepStrictEqual } from "node:util";
import { places } from "@dish/api/db/schema/places";
import { fieldProblem } from "@dish/api/problem";
import { requireOwnPlace } from "@dish/api/services/business/ownership";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { phoneNumberIn } from "@dish/api/services/places/contacts";
import { type PlaceRecord, requirePlace } from "@dish/api/services/places/identity";
import { getPlace } from "@dish/api/services/places/read";
import { placeOnCard } from "@dish/api/services/queue/cards";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { ContentHandler } from "@dish/api/services/queue/handlers";
import type { EndpointRequest } from "@dish/domain/http/endpoint";
import { diets, type PlaceFacts } from "@dish/domain/places/details";
import type * as endpoints from "@dish/domain/places/endpoints";
import type { OwnersWords, PlaceDetail } from "@dish/domain/places/place";
import { websiteIn } from "@dish/domain/places/website";
import { openingHoursOf } from "@dish/domain/places/week";
import { eq, inArray } from "drizzle-orm";
import { lockForMending, saveCorrection } from "./correct-place";

type Sent = EndpointRequest<typeof endpoints.correctDetails>["body"];

function checked(
  field: "phone" | "website",
  text: string | undefined,
  read: (text: string) => string | null,
) {
  if (!text) return text === undefined ? undefined : null;
  const address = read(text);
  if (!address) throw fieldProblem(field, `This is not a usable ${field}.`, `bad_${field}`);
  return address;
}

function factsIn(sent: Sent, place: PlaceRecord): Partial<PlaceFacts> {
  const { cuisine, wheelchair } = sent;
  return {
    openingHours: sent.week && openingHoursOf(sent.week),
    phone: checked("phone", sent.phone, (text) => phoneNumberIn(text, place)),
    website: checked("website", sent.website, websiteIn),
    otherNames: sent.otherNames && [...new Set(sent.otherNames)],
    diets: sent.diets && diets.filter((diet) => sent.diets?.includes(diet)),
    wheelchair,
    cuisine,
    ...(cuisine !== undefined && cuisine !== place.cuisine && { serves: cuisine ? [cuisine] : [] }),
  };
}

const linesOf = (words: OwnersWords | null) =>
  [words?.website ?? [], words?.otherNames ?? []].flat().join("\n");

/** Choices and removals show at once. New words of the owner's own wait for a moderator. */
export async function correctDetails(
  context: ViewerContext,
  id: string,
  sent: Sent,
): Promise<PlaceDetail> {
  await lockForMending(context);
  await lockOwnAccount(context);
  const place = await requirePlace(context, id);
  await requireOwnPlace(context, place.id);
  const { website, otherNames, ...facts } = factsIn(sent, place);

  const waiting: OwnersWords = { ...place.beingChecked };
  const shown: Partial<PlaceFacts> = facts;
  if (website !== undefined) {
    delete waiting.website;
    if (website && website !== place.website) waiting.website = website;
    else shown.website = website;
  }
  if (otherNames) {
    delete waiting.otherNames;
    if (otherNames.some((name) => !place.otherNames.includes(name)))
      waiting.otherNames = otherNames;
    else shown.otherNames = otherNames;
  }
  await saveCorrection(context, place, shown);

  const beingChecked = linesOf(waiting) ? waiting : null;
  if (!isDeepStrictEqual(beingChecked, place.beingChecked)) {
    await context.db.update(places).set({ beingChecked }).where(eq(places.id, place.id));
    if (!beingChecked) await withdrawFromQueue(context, "place_details", place.id);
    else
      await enqueue(context, {
        kind: "place_details",
        targetId: place.id,
        text: waiting.otherNames?.join("\n"),
      });
  }
  return getPlace(context, place.id);
}

async function takeWaiting(context: ViewerContext, id: string): Promise<PlaceRecord> {
  const place = await requirePlace(context, id);
  await context.db.update(places).set({ beingChecked: null }).where(eq(places.id, place.id));
  return place;
}

export const placeDetailsContent: ContentHandler = {
  lockFirst: lockForMending,

  async cards({ db }, ids) {
    const rows = await db
      .select({ place: placeOnCard, words: places.beingChecked })
      .from(places)
      .where(inArray(places.id, ids));
    return new Map(
      rows.map(({ place, words }) => [place.id, { text: linesOf(words), photoUrl: null, place }]),
    );
  },

  async approve(context, { targetId }) {
    const place = await takeWaiting(context, targetId);
    await saveCorrection(context, place, place.beingChecked ?? {});
    return { subject: place.name, placeId: place.id };
  },

  async reject(context, { targetId }) {
    const place = await takeWaiting(context, targetId);
    return { subject: place.name, placeId: place.id };
  },
};
