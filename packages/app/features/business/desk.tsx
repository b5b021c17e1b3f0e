import type { Business, OwnedPlace } from "@dish/domain/business/endpoints";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { match } from "ts-pattern";
import { Highlights } from "./highlights";
import { Offers } from "./offers";
import { PlaceDetails } from "./place-details";
import { PlaceSwitch } from "./place-switch";
import { ReviewsToAnswer } from "./reviews-to-answer";
import { Statistics } from "./statistics";

const SECTIONS = ["reviews", "details", "highlights", "statistics", "offers"] as const;

export function Desk({
  business,
  firstPlace,
}: {
  business: Business;
  firstPlace: OwnedPlace;
}): ReactNode {
  const { t } = useLingui();
  const [placeId, setPlaceId] = useState(firstPlace.id);
  const { section: asked } = useLocalSearchParams();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    SECTIONS.find((each) => each === asked) ?? "reviews",
  );
  const place = business.places.find(({ id }) => id === placeId) ?? firstPlace;
  const seeOffers = business.subscription?.inForce ? undefined : () => setSection("offers");
  const names = {
    reviews: t`Reviews`,
    details: t`Details`,
    highlights: t`Highlights`,
    statistics: t`Statistics`,
    offers: t`Offers`,
  };

  return (
    <>
      <PlaceSwitch places={business.places} current={place} onChange={setPlaceId} />
      <ChipRow label={t`Business mode`} className="pb-2">
        {SECTIONS.map((each) => (
          <Chip
            key={each}
            label={names[each]}
            selected={each === section}
            onPress={() => setSection(each)}
          />
        ))}
      </ChipRow>
      {match(section)
        .with("reviews", () => <ReviewsToAnswer key={place.id} placeId={place.id} />)
        .with("details", () => <PlaceDetails key={place.id} placeId={place.id} />)
        .with("highlights", () => (
          <Highlights
            key={place.id}
            place={place}
            limit={business.allowance.highlights}
            onSeeOffers={seeOffers}
          />
        ))
        .with("statistics", () => (
          <Statistics key={place.id} placeId={place.id} onSeeOffers={seeOffers} />
        ))
        .with("offers", () => <Offers subscription={business.subscription} />)
        .exhaustive()}
    </>
  );
}
