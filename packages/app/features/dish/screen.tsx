import { FirstRater } from "@dish/app/components/achievements/first-rater";
import { DishMeets } from "@dish/app/components/meets/dish-meets";
import { OfflineLabel } from "@dish/app/components/page/offline-label";
import { QueryView } from "@dish/app/components/page/query-view";
import { WindowTitle } from "@dish/app/components/page/window-title";
import type { Dish } from "@dish/domain/dishes/dish";
import { READABLE_COLUMN } from "@dish/ui/src/elements/screen";
import { Skeleton, SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { useLocalSearchParams } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Actions, ReportGone } from "./actions";
import { DishReviews } from "./dish-reviews";
import { Facts } from "./facts";
import { Gallery } from "./gallery";
import { AskAhead, useDish } from "./queries";
import { Related } from "./related";
import { Summary } from "./summary";
import { TOP_BAR_HEIGHT, TopBar } from "./top-bar";

const TALLEST_GALLERY = 400;

type SectionsProps = Pick<Dish, "id" | "retired" | "lat" | "lng">;

/** Needs so little of the dish that neither its details nor scrolling render it again. */
const Sections = memo(function Sections({ id, retired, ...position }: SectionsProps) {
  return (
    <>
      <DishReviews dishId={id} />
      <FirstRater dishId={id} />
      <Related dishId={id} from={position} />
      {!retired && <DishMeets dishId={id} />}
      {!retired && <ReportGone dishId={id} />}
    </>
  );
});

export function DishScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dish = useDish(id);
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [isPastGallery, setPastGallery] = useState(false);
  const gallery = { width, height: Math.min(width * 0.7, TALLEST_GALLERY) + top };
  const barBottom = top + TOP_BAR_HEIGHT;

  const skeleton = (
    <View className="gap-4 px-4">
      <View className="-mx-4 bg-muted" style={{ height: gallery.height, marginTop: -barBottom }} />
      <Skeleton className="h-7 w-2/3" />
      <Skeleton className="h-20" />
      <Skeleton className="h-12" />
      <SkeletonRows count={2} />
    </View>
  );

  return (
    <View role="main" className="flex-1 bg-background">
      <AskAhead id={id} />
      {dish.data && <WindowTitle title={dish.data.name} />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <TopBar dish={dish.data} isSolid={isPastGallery} />
      </View>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPastGallery(nativeEvent.contentOffset.y > gallery.height - barBottom)
        }
      >
        <View
          className={READABLE_COLUMN}
          style={{ paddingTop: dish.data ? 0 : barBottom, paddingBottom: bottom + 16 }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <QueryView query={dish} skeleton={skeleton}>
            {(shown) => (
              <>
                <Gallery dish={shown} size={gallery} />
                <View className="gap-5 px-4 pt-4">
                  <View className="gap-3">
                    <OfflineLabel />
                    <Summary dish={shown} />
                    <Facts dish={shown} />
                    <Actions dish={shown} />
                  </View>
                  <Sections id={id} retired={shown.retired} lat={shown.lat} lng={shown.lng} />
                </View>
              </>
            )}
          </QueryView>
        </View>
      </ScrollView>
    </View>
  );
}
