import type { Pin } from "@dish/domain/dishes/dish";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { QueryView } from "../../../components/query-view";
import { ShowMore } from "../../../components/show-more";
import { cuisineName } from "../../cuisines/names";
import { DishRow } from "../../dish/dish-row";
import { openDish } from "../../dish/open-dish";
import type { Filters } from "../filters";
import { useDishList } from "../queries";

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
                subtitle={pin.onePlace ? cuisineName(dish.cuisine) : undefined}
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
