import { READABLE_COLUMN } from "@dish/ui/src/elements/screen";
import { Skeleton, SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { QueryView } from "../../components/query-view";
import { WindowTitle } from "../../components/window-title";
import { useSize } from "../map/canvas/use-size";
import { DishMeets } from "../meets/dish-meets";
import { Actions, ReportGone } from "./actions";
import { DishReviews } from "./dish-reviews";
import { Gallery } from "./gallery";
import { OfflineLabel } from "./offline-label";
import { useDishQueries } from "./queries";
import { Related } from "./related";
import { Summary } from "./summary";
import { TOP_BAR_HEIGHT, TopBar } from "./top-bar";

const TALLEST_GALLERY = 400;

export function DishScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { dish, photos, reviews, related } = useDishQueries(id);
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [column, onLayout] = useSize();
  const [isPastGallery, setPastGallery] = useState(false);
  const { width } = column ?? window;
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
          onLayout={onLayout}
        >
          <QueryView query={dish} skeleton={skeleton}>
            {(shown) => (
              <>
                <Gallery dish={shown} photos={photos} size={gallery} />
                <View className="gap-5 px-4 pt-4">
                  <View className="gap-3">
                    <OfflineLabel />
                    <Summary dish={shown} />
                    <Actions dish={shown} />
                  </View>
                  <DishReviews reviews={reviews} />
                  <Related dish={shown} related={related} />
                  {!shown.retired && <DishMeets dishId={id} />}
                  <ReportGone dish={shown} />
                </View>
              </>
            )}
          </QueryView>
        </View>
      </ScrollView>
    </View>
  );
}
