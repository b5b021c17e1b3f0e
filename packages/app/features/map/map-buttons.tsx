import { useLocate } from "@dish/app/components/location/use-locate";
import { DISTRICT_ZOOM } from "@dish/app/components/map/camera";
import { Button } from "@dish/ui/src/elements/button";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Camera } from "@dish/ui/src/icons/camera";
import { LocateFixed } from "@dish/ui/src/icons/locate-fixed";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { MapView } from "./use-view";

function LocateButton({ view }: { view: MapView }) {
  const { t } = useLingui();
  const { locate, isLocating } = useLocate((here) =>
    view.moveTo({ ...here, zoom: Math.max(view.camera.zoom, DISTRICT_ZOOM) }),
  );
  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      className="border border-border"
      iconClassName="text-primary"
      label={t`My position`}
      disabled={isLocating}
      onPress={locate}
    />
  );
}

/** With large text, its words would cover half of the map that is left. */
function RateButton() {
  const { t } = useLingui();
  const rate = () => router.push("/review/new");
  return useIsLargeText() ? (
    <IconButton
      variant="floating"
      icon={Camera}
      className="h-14 w-14 bg-primary web:hover:bg-teal"
      iconClassName="text-primary-foreground"
      label={t`Rate a dish`}
      onPress={rate}
    />
  ) : (
    <Button icon={Camera} className="rounded-full px-5 shadow-md" onPress={rate}>
      {t`Rate a dish`}
    </Button>
  );
}

interface MapButtonsProps {
  /** What "My position" moves. Left out, there is no such button. */
  view?: MapView;
  bottom: number;
  /** Drawn above the others. */
  children?: ReactNode;
}

export function MapButtons({ view, bottom, children }: MapButtonsProps): ReactNode {
  return (
    <View
      // Flattened away, it would let Android draw the raised buttons over the sheet.
      collapsable={false}
      pointerEvents="box-none"
      className="absolute right-4 items-end gap-2.5"
      style={{ bottom }}
    >
      {children}
      {view && <LocateButton view={view} />}
      <RateButton />
    </View>
  );
}
