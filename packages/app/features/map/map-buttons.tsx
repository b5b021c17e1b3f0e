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
import type { MapView } from "./use-view";

export function LocateButton({ view }: { view: MapView }): ReactNode {
  const { t } = useLingui();
  const { locate, isLocating } = useLocate((here) =>
    view.aimAt({ ...here, zoom: Math.max(view.camera.zoom, DISTRICT_ZOOM) }),
  );
  return (
    <IconButton
      icon={LocateFixed}
      iconClassName="text-primary"
      label={t`My position`}
      disabled={isLocating}
      onPress={locate}
    />
  );
}

/** It stands in a list's heading, since over the map it would cover pins. */
export function RateButton({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useLingui();
  const rate = () => router.push("/review/new");
  return useIsLargeText() || isCompact ? (
    <IconButton
      icon={Camera}
      className="bg-primary web:hover:bg-teal"
      iconClassName="text-primary-foreground"
      label={t`Rate a dish`}
      onPress={rate}
    />
  ) : (
    <Button
      icon={Camera}
      size="sm"
      aria-label={t`Rate a dish`}
      className="gap-1.5 rounded-full px-3.5"
      onPress={rate}
    >
      {t({ message: "Rate", context: "a dish" })}
    </Button>
  );
}
