import { DISTRICT_ZOOM } from "@dish/app/components/map/camera";
import { accountAtom } from "@dish/app/provider/kv/atoms";
import { Button } from "@dish/ui/src/elements/button";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Text } from "@dish/ui/src/elements/text";
import { Globe } from "@dish/ui/src/icons/globe";
import { LocateFixed } from "@dish/ui/src/icons/locate-fixed";
import { X } from "@dish/ui/src/icons/x";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { useAtom, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CityPicker } from "./city-picker";
import { lastViewAtom } from "./last-view";
import { useLocate } from "./use-locate";
import { usePosition } from "./use-position";

const dismissedAtom = accountAtom("location-banner-dismissed", false);

export function LocationBanner(): ReactNode {
  const { t } = useLingui();
  const { status } = usePosition();
  const [isDismissed, setDismissed] = useAtom(dismissedAtom);
  const [isPicking, setPicking] = useState(false);
  const setView = useSetAtom(lastViewAtom);
  const { locate, isLocating } = useLocate((here) => setView({ ...here, zoom: DISTRICT_ZOOM }));
  const isLarge = useIsLargeText();

  if (isDismissed || ["found", "checking", "searching"].includes(status)) return null;
  return (
    <View className="mx-4 rounded-xl border border-border bg-card">
      <View className="flex-row pl-3">
        <Text className="flex-1 pt-2.5 text-sm">
          {isLarge
            ? t`See what is good near you.`
            : t`With your location, you see what is good near you and how far it is.`}
        </Text>
        <IconButton icon={X} label={t`Dismiss`} onPress={() => setDismissed(true)} />
      </View>
      <View className="flex-row flex-wrap">
        <Button variant="link" size="sm" icon={LocateFixed} loading={isLocating} onPress={locate}>
          {t`Use my location`}
        </Button>
        <Button variant="link" size="sm" icon={Globe} onPress={() => setPicking(true)}>
          {t`Pick a city`}
        </Button>
      </View>
      <CityPicker open={isPicking} onClose={() => setPicking(false)} />
    </View>
  );
}
