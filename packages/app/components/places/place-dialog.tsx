import { useLocate } from "@dish/app/components/location/use-locate";
import { useOrigin } from "@dish/app/components/location/use-origin";
import type { Position } from "@dish/domain/geo/position";
import type { NewPlace } from "@dish/domain/reviews/submission";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Text } from "@dish/ui/src/elements/text";
import { LocateFixed } from "@dish/ui/src/icons/locate-fixed";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { type ChosenPlace, chooseListed } from "./chosen-place";
import { MissingPlaceDialog } from "./missing-place-dialog";
import { PlaceSearch } from "./place-search";

function MapCentreNote() {
  const { t } = useLingui();
  const { locate, isLocating } = useLocate();
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">{t`Nearest to the map’s centre`}</Text>
      <Button variant="link" size="sm" icon={LocateFixed} loading={isLocating} onPress={locate}>
        {t`Use my location`}
      </Button>
    </View>
  );
}

function PhotoNote({ onLeave }: { onLeave: () => void }) {
  const { t } = useLingui();
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <Text variant="muted" className="flex-1">{t`Near where the photo was taken`}</Text>
      <Button variant="link" size="sm" icon={LocateFixed} onPress={onLeave}>{t`Near me`}</Button>
    </View>
  );
}

interface PlaceDialogProps {
  onPick: (place: ChosenPlace) => void;
  onClose: () => void;
  /** Offered while there is no network. */
  onLater?: () => void;
  /** Where the photo was taken, which is searched around in place of the device. */
  near?: Position;
  /** The missing place that was added before, whose pin is kept. */
  proposed?: NewPlace;
}

/** A missing place can be added only from under the matches for its name. */
export function PlaceDialog({
  onPick,
  onClose,
  onLater,
  near,
  proposed,
}: PlaceDialogProps): ReactNode {
  const { t } = useLingui();
  const origin = useOrigin();
  const [photoPosition, setPhotoPosition] = useState(near);
  const position = photoPosition ?? origin.position;
  const { height } = useWindowDimensions();
  const [name, setName] = useState("");
  const [isAdding, setAdding] = useState(false);

  function add(typed: string) {
    setName(typed);
    setAdding(true);
  }

  if (isAdding) {
    return (
      <MissingPlaceDialog
        start={{ ...position, ...proposed, name }}
        onPick={onPick}
        onClose={() => setAdding(false)}
      />
    );
  }

  const later = onLater && (
    <Banner
      message={t`No connection? Write the review now, and choose the place once you are back online.`}
      action={<Button variant="outline" size="sm" onPress={onLater}>{t`Choose later`}</Button>}
    />
  );

  return (
    <Dialog open title={t`Where did you eat?`} onClose={onClose} footer={later}>
      {/* A steady height, so that the field does not jump as the matches change. */}
      <View style={{ minHeight: height * 0.85 }}>
        <PlaceSearch
          position={position}
          initialText={name}
          note={
            photoPosition ? (
              <PhotoNote onLeave={() => setPhotoPosition(undefined)} />
            ) : (
              origin.source === "map" && <MapCentreNote />
            )
          }
          onPick={(place) => onPick(chooseListed(place))}
          after={(typed) =>
            typed ? (
              <Button variant="outline" icon={Plus} onPress={() => add(typed)}>
                {t`Add a missing place`}
              </Button>
            ) : (
              <Text variant="muted">{t`Not here? Search for its name. If it is missing, you can add it.`}</Text>
            )
          }
        />
      </View>
    </Dialog>
  );
}
