import { usePosition } from "@dish/app/components/location/use-position";
import {
  directionsUrl,
  mapsAppOn,
  type TravelMode,
  travelModesBetween,
} from "@dish/domain/dishes/directions";
import type { Position } from "@dish/domain/geo/position";
import { ActionMenu } from "@dish/ui/src/elements/action-menu";
import { Button, type ButtonProps } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { Bike } from "@dish/ui/src/icons/bike";
import { Car } from "@dish/ui/src/icons/car";
import { Footprints } from "@dish/ui/src/icons/footprints";
import { Navigation } from "@dish/ui/src/icons/navigation";
import { TrainFront } from "@dish/ui/src/icons/train-front";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { Linking, Platform } from "react-native";

const modes = {
  walk: { icon: Footprints, name: msg({ message: "Walk", context: "travel mode" }) },
  cycle: { icon: Bike, name: msg({ message: "Cycle", context: "travel mode" }) },
  drive: { icon: Car, name: msg({ message: "Drive", context: "travel mode" }) },
  transit: { icon: TrainFront, name: msg({ message: "Transit", context: "travel mode" }) },
};

interface DirectionsButtonProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  to: Position;
  placeName: string;
}

export function DirectionsButton({ to, placeName, ...look }: DirectionsButtonProps): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const { position } = usePosition();

  function handOff(mode: TravelMode) {
    const url = directionsUrl(mapsAppOn(Platform.OS, Platform.Version), mode, to);
    Linking.openURL(url).catch(() => toast.error(t`No maps app could be opened.`));
  }

  return (
    <>
      <Button variant="outline" icon={Navigation} onPress={() => setOpen(true)} {...look}>
        {t`Directions`}
      </Button>
      <ActionMenu
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t`Directions to ${placeName}`}
        description={
          position
            ? t`Opens in your maps app.`
            : t`Opens in your maps app. In the Paris region, turn on location to get transit too.`
        }
        actions={travelModesBetween(position, to).map((mode) => ({
          icon: modes[mode].icon,
          label: t(modes[mode].name),
          onPress: () => handOff(mode),
        }))}
      />
    </>
  );
}
