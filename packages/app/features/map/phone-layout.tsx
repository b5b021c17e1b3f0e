import type { Size } from "@dish/app/components/map/camera";
import { COVERED_EDGE } from "@dish/app/components/map/contract";
import { useHasMap } from "@dish/app/components/map/map-canvas";
import { useSize } from "@dish/app/components/map/use-size";
import { useBackKey } from "@dish/app/utils/use-back-key";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { READABLE_COLUMN } from "@dish/ui/src/elements/screen";
import { Sheet, type SheetHandle } from "@dish/ui/src/elements/sheet";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { ChevronUp } from "@dish/ui/src/icons/chevron-up";
import { ListIcon } from "@dish/ui/src/icons/list";
import { MapIcon } from "@dish/ui/src/icons/map";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useTextScale } from "@dish/ui/src/utils/text-scale";
import { useLingui } from "@lingui/react/macro";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AT_PLACE_HEIGHT, AtPlace } from "./at-place";
import { DishMap } from "./dish-map";
import { asksForResults, type FilterControls } from "./filters";
import { useLinkedView } from "./framing";
import { LocateButton } from "./map-buttons";
import { NearbyHeading, NearbyList } from "./nearby";
import { usePlaceHere } from "./place-queries";
import { ResultList, ResultRows, ResultsHeading } from "./results";
import { HEADER_HEIGHT, SearchHeader } from "./search-header";
import { useView } from "./use-view";

/** The resting sheet shows two dishes, or one on a short screen. Large text leaves the heading and one. */
function restingHeight(screenHeight: number, textScale: number): number {
  return Math.round(Math.max(screenHeight < 680 ? 140 : 206, 115 * textScale));
}

const STOPS = { resting: 0, half: 1, full: 2 };

interface PhoneLayoutProps {
  size: Size;
  controls: FilterControls;
}

export function PhoneLayout({ size, controls }: PhoneLayoutProps): ReactNode {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const hasMap = useHasMap();
  const [prefersList, setPrefersList] = useState(false);
  const isList = prefersList || !hasMap;
  const sheet = useRef<SheetHandle>(null);
  const [stop, setStop] = useState(STOPS.resting);

  const here = usePlaceHere();
  const resting = restingHeight(size.height, useTextScale()) + (here ? AT_PLACE_HEIGHT : 0);
  const full = Math.max(resting + 2, size.height - top - HEADER_HEIGHT);
  const stops = useMemo(() => [resting, (resting + full) / 2, full], [resting, full]);
  const mapSize = useMemo(
    () => ({ width: size.width, height: size.height - resting + COVERED_EDGE }),
    [size, resting],
  );
  const [header, onHeaderLayout] = useSize();
  const view = useView(mapSize, {
    top: header?.height ?? top + HEADER_HEIGHT,
    right: 0,
    bottom: COVERED_EDGE,
  });
  useLinkedView(view, controls.filters);
  const showsResults = !isList && asksForResults(controls);

  // The keyboard would hide the resting sheet, and with it the matches.
  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        Keyboard.addListener("keyboardDidShow", () => sheet.current?.snapToIndex(STOPS.half)),
        Keyboard.addListener("keyboardDidHide", () => sheet.current?.snapToIndex(STOPS.resting)),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    }, []),
  );

  const toggle = hasMap && (
    <IconButton
      icon={isList ? MapIcon : ListIcon}
      label={isList ? t`Show the map` : t`Show as a list`}
      onPress={() => setPrefersList(!isList)}
    />
  );
  const isRaised = stop > STOPS.resting;
  const raise = (
    <IconButton
      icon={isRaised ? ChevronDown : ChevronUp}
      label={isRaised ? t`Lower the list` : t`Raise the list`}
      iconClassName="text-muted-foreground"
      onPress={() => sheet.current?.snapToIndex(isRaised ? STOPS.resting : STOPS.full)}
    />
  );
  // With no map, Trending has nowhere else to be, so the sheet stays under the list.
  const hasSheet = !isList || (!hasMap && !asksForResults(controls));
  useBackKey(hasSheet && isRaised ? () => sheet.current?.snapToIndex(STOPS.resting) : undefined);

  return (
    <>
      <View
        pointerEvents="box-none"
        className={mergeClasses(READABLE_COLUMN, "z-10")}
        style={{ paddingTop: top }}
        onLayout={onHeaderLayout}
      >
        <SearchHeader controls={controls} toggle={toggle} locate={<LocateButton view={view} />} />
      </View>
      {isList ? (
        <View
          className={mergeClasses(READABLE_COLUMN, "flex-1 pt-1")}
          style={{ marginBottom: hasSheet ? resting : 0 }}
        >
          <ResultList view={view} controls={controls} />
        </View>
      ) : (
        <View
          className="absolute inset-x-0 top-0 overflow-hidden bg-grey-soft"
          style={{ height: mapSize.height }}
        >
          <DishMap view={view} filters={controls.filters} />
        </View>
      )}
      {hasSheet && (
        <Sheet
          ref={sheet}
          snapPoints={stops}
          scrollKey={JSON.stringify(controls.filters)}
          containerStyle={{ zIndex: 20 }}
          onChange={setStop}
          header={
            showsResults ? (
              <ResultsHeading view={view} controls={controls} action={raise} />
            ) : (
              <>
                {here && <AtPlace place={here} />}
                <NearbyHeading action={raise} />
              </>
            )
          }
        >
          {showsResults ? <ResultRows view={view} controls={controls} /> : <NearbyList />}
        </Sheet>
      )}
    </>
  );
}
