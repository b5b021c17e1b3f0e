import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import type { PlaceRecord } from "@dish/api/services/places/identity";
import { logDecision } from "@dish/api/services/queue/log";
import type { PlaceMended } from "@dish/domain/places/events";

interface Mending extends Pick<PlaceMended, "change" | "reason"> {
  /** Who is told, besides the owner. */
  alsoTell?: string[];
}

const LOGGED_AS = {
  corrected: "correct",
  merged: "merge",
  closed: "close_place",
  reopened: "reopen",
} as const;

export async function tellOfMending(
  context: Context,
  place: PlaceRecord,
  { change, reason, alsoTell = [] }: Mending,
): Promise<void> {
  const event = {
    type: "place.mended",
    change,
    reason,
    placeId: place.id,
    placeName: place.name,
  } as const;
  const userIds = new Set(place.ownerId ? [place.ownerId, ...alsoTell] : alsoTell);
  await notify(context, ...[...userIds].map((userId) => ({ userId, event })));
}

/** `note` is for the log alone. */
export async function logMending(
  context: ViewerContext,
  place: PlaceRecord,
  change: Mending["change"],
  note?: string,
): Promise<void> {
  await logDecision(context, {
    action: LOGGED_AS[change],
    targetType: "place",
    targetId: place.id,
    subject: place.name,
    reason: note,
  });
}

export async function recordMending(
  context: ViewerContext,
  place: PlaceRecord,
  { note, ...mending }: Mending & { note?: string },
): Promise<void> {
  await logMending(context, place, mending.change, note);
  await tellOfMending(context, place, mending);
}
