import { DishRow } from "@dish/app/components/dishes/dish-row";
import { openDish } from "@dish/app/components/dishes/open-dish";
import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import type { Filters } from "@dish/app/features/map/filters";
import { useDishList } from "@dish/app/features/map/queries";
import type { Pin } from "@dish/domain/dishes/dish";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

interface PinDishesProps {
  pin: Pin;
  filters: Filters;
  onClose: () => void;
}

/** Everything under a pin that zooming in would not part. */
export function PinDishes({ pin, filters, onClose }: PinDishesProps): ReactNode {
  const { t } = useLingui();
  const list = useDishList(pin.bounds, filters);
  return (
    <Dialog open onClose={onClose} title={pin.onePlace ? pin.placeName : t`Dishes here`}>
      <QueryView query={list}>
        {() => (
          <View className="gap-3">
            {list.items.map((dish) => (
              <DishRow
                key={dish.id}
                dish={dish}
                atPlace={pin.onePlace}
                onPress={() => {
                  onClose();
                  openDish(dish);
                }}
              />
            ))}
            <ShowMore query={list} />
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}
