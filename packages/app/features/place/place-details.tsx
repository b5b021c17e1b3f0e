import { distanceWords, joinFacts } from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { OfflineLabel } from "@dish/app/components/page/offline-label";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import { OPENSTREETMAP, OPENSTREETMAP_COPYRIGHT_URL, type Place } from "@dish/domain/places/place";
import { Button } from "@dish/ui/src/elements/button";
import { ListCard } from "@dish/ui/src/elements/card";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Camera } from "@dish/ui/src/icons/camera";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

export function PlaceHeader({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const where = joinFacts(place.address, distanceWords(position, place));
  return (
    <View className="gap-4">
      <OfflineLabel />
      {where !== "" && (
        <View className="flex-row items-center gap-2">
          <MapPin size={18} className="text-muted-foreground" />
          <Text className="flex-1 text-muted-foreground">{where}</Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!place.ownedByViewer && (
          <Button
            icon={Camera}
            className="grow"
            onPress={() => router.push(`/review/new?placeId=${place.id}`)}
          >
            {t`Rate a dish`}
          </Button>
        )}
        <DirectionsButton to={place} placeName={place.name} className="grow" />
      </View>
      <View>
        <Heading>{t`What to order`}</Heading>
        <Text variant="muted">{t`Best first. Dishes are rated here, never the place.`}</Text>
      </View>
    </View>
  );
}

function OwnerRow(item: { title: string; subtitle?: string; onPress: () => void }) {
  return (
    <ListCard>
      <ListItem icon={Store} {...item} />
    </ListCard>
  );
}

function OwnerEntry({ place }: { place: Place }) {
  const { t } = useLingui();
  const claim = () => router.push(`/claim?placeId=${place.id}`);
  if (place.ownedByViewer) {
    const open = () => router.push("/business");
    return <OwnerRow title={t`Manage this place`} onPress={open} />;
  }
  if (place.claimStatus === "pending") {
    return <OwnerRow title={t`Your claim is being checked`} onPress={claim} />;
  }
  if (!place.claimable) return null;
  return (
    <OwnerRow
      title={t`Own this place?`}
      subtitle={t`Claim it to reply to reviews and highlight dishes.`}
      onPress={claim}
    />
  );
}

export function PlaceFooter({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  return (
    <View className="mt-2 gap-1">
      <OwnerEntry place={place} />
      {place.source === OPENSTREETMAP && (
        <ExternalLink href={OPENSTREETMAP_COPYRIGHT_URL} className="text-sm">
          {t`© OpenStreetMap contributors`}
        </ExternalLink>
      )}
    </View>
  );
}
