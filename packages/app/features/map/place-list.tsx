import { cuisineName } from "@dish/app/components/cuisines/names";
import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { openingWords } from "@dish/app/components/places/opening-words";
import type { NearbyPlace } from "@dish/domain/dishes/surroundings";
import { OPENSTREETMAP, OPENSTREETMAP_COPYRIGHT_URL } from "@dish/domain/places/place";
import { Button } from "@dish/ui/src/elements/button";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Text } from "@dish/ui/src/elements/text";
import { Camera } from "@dish/ui/src/icons/camera";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

function BeTheFirst({ place: { id, name } }: { place: NearbyPlace }) {
  const { t } = useLingui();
  return (
    <Button
      variant="outline"
      size="sm"
      icon={Camera}
      aria-label={t`Be the first at ${name}`}
      className="gap-1.5 rounded-full"
      onPress={() => router.push(`/review/new?placeId=${id}`)}
    >
      {t`Be the first`}
    </Button>
  );
}

function PlaceRow({ place, isUnrated }: { place: NearbyPlace; isUnrated?: boolean }) {
  const { position } = useMapOrigin();
  const isLarge = useIsLargeText();
  const facts = joinFacts(
    place.cuisine && place.cuisine !== "other" && cuisineName(place.cuisine),
    distanceWords(position, place),
    openingWords(place.opening),
  );
  return (
    <View className={isLarge ? "items-start gap-1" : "flex-row items-center gap-2"}>
      <Pressable
        role="link"
        className={`min-h-12 flex-row items-center gap-2 active:opacity-60 ${isLarge ? "w-full" : "flex-1"}`}
        onPress={() => router.push(`/place/${place.id}`)}
      >
        <View className="flex-1">
          <Text variant="strong" numberOfLines={isLarge ? 3 : 1} className="leading-5">
            {place.name}
          </Text>
          <Text variant="caption" numberOfLines={isLarge ? 4 : 2}>
            {facts}
          </Text>
        </View>
        {!isUnrated && <ChevronRight size={18} className="text-muted-foreground" />}
      </Pressable>
      {isUnrated && <BeTheFirst place={place} />}
    </View>
  );
}

export function PlaceList(props: { places: NearbyPlace[]; isUnrated?: boolean }): ReactNode {
  const { t } = useLingui();
  const { places, isUnrated } = props;
  return (
    <View className="gap-2">
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} isUnrated={isUnrated} />
      ))}
      {places.some(({ source }) => source === OPENSTREETMAP) && (
        <ExternalLink href={OPENSTREETMAP_COPYRIGHT_URL} className="text-xs">
          {t`© OpenStreetMap contributors`}
        </ExternalLink>
      )}
    </View>
  );
}
