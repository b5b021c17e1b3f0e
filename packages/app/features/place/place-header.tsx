import { cuisineName } from "@dish/app/components/cuisines/names";
import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { OfflineLabel } from "@dish/app/components/page/offline-label";
import { CallButton, WebsiteButton } from "@dish/app/components/places/contact-buttons";
import { dietOptionWords, wheelchairWords } from "@dish/app/components/places/detail-words";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import type { PlaceDetail } from "@dish/domain/places/place";
import { Badge } from "@dish/ui/src/elements/badge";
import { Banner } from "@dish/ui/src/elements/banner";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Accessibility } from "@dish/ui/src/icons/accessibility";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { HoursToggle, WeekTable } from "./hours";

function Facts({ place: { opening, week, diets, wheelchair } }: { place: PlaceDetail }) {
  const { t } = useLingui();
  const [showsWeek, setShowsWeek] = useState(false);
  if (!week && diets.length === 0 && !wheelchair) return null;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        {week && (
          <HoursToggle
            opening={opening}
            expanded={showsWeek}
            onPress={() => setShowsWeek(!showsWeek)}
          />
        )}
        {diets.map((diet) => (
          <Badge key={diet} label={t(dietOptionWords[diet])} className="self-center" />
        ))}
        {wheelchair && (
          <Badge
            icon={Accessibility}
            label={t(wheelchairWords[wheelchair])}
            className="self-center"
          />
        )}
      </View>
      {week && showsWeek && <WeekTable week={week} />}
    </View>
  );
}

const ACTION = { className: "grow px-3" };

export function PlaceHeader({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const { name, cuisine, address } = place;
  const line = joinFacts(
    cuisine !== "other" && cuisine && cuisineName(cuisine),
    address,
    distanceWords(position, place),
  );
  const otherNames = place.otherNames.slice(0, 3).join(", ");
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <Heading level={1}>{name}</Heading>
        {line !== "" && <Text variant="muted">{line}</Text>}
        {otherNames !== "" && <Text variant="muted">{t`Also called ${otherNames}`}</Text>}
      </View>
      <OfflineLabel />
      {place.closed ? (
        <Banner tone="warning" message={t`This place has closed for good.`} />
      ) : (
        <>
          <Facts place={place} />
          <View className="flex-row flex-wrap gap-2">
            <DirectionsButton to={place} placeName={name} {...ACTION} />
            <CallButton phone={place.phone} {...ACTION} />
            <WebsiteButton website={place.website} {...ACTION} />
          </View>
        </>
      )}
    </View>
  );
}
