import type { NearbyPlace } from "@dish/domain/dishes/surroundings";
import { Text } from "@dish/ui/src/elements/text";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

/** With the gap under it. */
export const AT_PLACE_HEIGHT = 64;

export function AtPlace({ place: { id, name } }: { place: NearbyPlace }): ReactNode {
  const { t } = useLingui();
  const isLarge = useIsLargeText();
  return (
    <Pressable
      role="link"
      className="mx-4 mb-2 min-h-14 flex-row items-center gap-3 rounded-xl bg-teal-soft px-3 py-1.5 active:opacity-70"
      onPress={() => router.push(`/place/${id}`)}
    >
      <MapPin className="text-teal" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1} className="leading-5">{t`At ${name}?`}</Text>
        {!isLarge && (
          <Text variant="muted" numberOfLines={1}>{t`See what to order, or rate your plate`}</Text>
        )}
      </View>
      <ChevronRight size={18} />
    </Pressable>
  );
}
