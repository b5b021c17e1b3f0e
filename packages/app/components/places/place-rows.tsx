import { formatDistance } from "@dish/app/utils/format";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { OPENSTREETMAP, OPENSTREETMAP_COPYRIGHT_URL, type Place } from "@dish/domain/places/place";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

interface PlaceRowsProps {
  places: Place[];
  from: Position | undefined;
  onPick: (place: Place) => void;
}

export function PlaceRows({ places, from, onPick }: PlaceRowsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View>
      {places.map((place) => (
        <ListItem
          key={place.id}
          title={place.name}
          subtitle={place.address}
          leading={<IconDisc icon={MapPin} size={36} />}
          trailing={
            from ? <Text variant="muted">{formatDistance(metresBetween(from, place))}</Text> : null
          }
          onPress={() => onPick(place)}
        />
      ))}
      {places.some(({ source }) => source === OPENSTREETMAP) && (
        <ExternalLink href={OPENSTREETMAP_COPYRIGHT_URL} className="text-xs">
          {t`© OpenStreetMap contributors`}
        </ExternalLink>
      )}
    </View>
  );
}
