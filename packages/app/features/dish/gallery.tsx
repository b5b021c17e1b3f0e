import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import type { Size } from "@dish/app/components/map/camera";
import type { Dish } from "@dish/domain/dishes/dish";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Text } from "@dish/ui/src/elements/text";
import { ChevronLeft } from "@dish/ui/src/icons/chevron-left";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { useDishPhotos } from "./queries";

/** Wider than any phone, where there may be a mouse and nothing to swipe with. */
const ARROWS_FROM = 500;

interface GalleryProps {
  dish: Dish;
  size: Size;
}

export function Gallery({ dish, size }: GalleryProps): ReactNode {
  const { t } = useLingui();
  const photos = useDishPhotos(dish.id);
  const list = useRef<FlatList>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const pictures = photos.items.length > 0 ? photos.items : [dish];
  const index = Math.min(scrolledTo, pictures.length - 1);
  const total = Math.max(pictures.length, photos.hasNextPage ? dish.reviewCount : 0);
  const turn = (by: number) => list.current?.scrollToIndex({ index: index + by });

  return (
    <View style={size}>
      <FlatList
        ref={list}
        data={pictures}
        horizontal
        pagingEnabled
        role="group"
        aria-label={t`Photos`}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={({ photoUrl }) => String(photoUrl)}
        getItemLayout={(_, at) => ({ index: at, length: size.width, offset: size.width * at })}
        onScroll={({ nativeEvent }) =>
          setScrolledTo(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
        }
        scrollEventThrottle={50}
        onEndReached={photos.loadMore}
        renderItem={({ item }) => (
          <View style={size}>
            <DishPhoto of={item} size="large" alt={dish.name} className="flex-1 rounded-none" />
          </View>
        )}
      />
      {total > 1 && (
        <View className="absolute right-3 bottom-3 rounded-full bg-black/70 px-2.5 py-1">
          <Text className="font-medium text-white text-xs">{`${index + 1} / ${total}`}</Text>
        </View>
      )}
      {total > 1 && size.width >= ARROWS_FROM && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-3 inset-y-0 flex-row items-center justify-between"
        >
          <IconButton
            variant="floating"
            icon={ChevronLeft}
            label={t`Previous photo`}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <IconButton
            variant="floating"
            icon={ChevronRight}
            label={t`Next photo`}
            disabled={index === pictures.length - 1}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}
