import { reasonWords } from "@dish/app/components/moderation/reasons";
import type { EventWords } from "@dish/app/utils/event-message";
import { t } from "@lingui/core/macro";

export const placeEventWords: EventWords<"place.mended"> = {
  "place.mended": ({ change, placeId, placeName, reason }) => ({
    href: `/place/${placeId}`,
    ...{
      corrected: {
        title: t`${placeName} was corrected`,
        body: t`A moderator changed its name, address or pin.`,
      },
      merged: {
        title: t`${placeName} was listed twice`,
        body: t`The two are now one, with all their dishes and reviews.`,
      },
      closed: {
        title: t`${placeName} is now listed as closed`,
        body: reason && reasonWords(reason),
      },
      reopened: { title: t`${placeName} is back on the map` },
    }[change],
  }),
};
