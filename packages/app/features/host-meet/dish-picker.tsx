import { DishRow } from "@dish/app/components/dishes/dish-row";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { listDishes, SEARCH_LIMIT } from "@dish/domain/dishes/endpoints";
import { boxAround, formatBox } from "@dish/domain/geo/box";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

const REACH_METRES = 10_000;

interface DishPickerProps {
  onPick: (dishId: string) => void;
  onClose: () => void;
}

export function DishPicker({ onPick, onClose }: DishPickerProps): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState("");
  const q = useDebounced(text.trim()) || undefined;
  const { position } = useOrigin();
  const bbox = formatBox(boxAround(position, REACH_METRES));
  const dishes = useApiQuery(
    listDishes,
    { query: { bbox, q, ...position } },
    { keepPrevious: true },
  );
  const empty = (
    <EmptyState
      icon={Utensils}
      title={t`No dish found`}
      message={t`A meet is about a dish that someone has rated. Try other words, or rate it first.`}
    />
  );
  return (
    <Dialog open onClose={onClose} title={t`Pick a dish`}>
      <View className="min-h-[560px] gap-4">
        <SearchField
          label={t`Search dishes or places`}
          value={text}
          onChangeText={setText}
          maxLength={SEARCH_LIMIT}
        />
        <QueryView query={dishes} empty={empty}>
          {({ items }) =>
            items.map((dish) => (
              <DishRow
                key={dish.id}
                dish={dish}
                onPress={() => {
                  onPick(dish.id);
                  onClose();
                }}
              />
            ))
          }
        </QueryView>
      </View>
    </Dialog>
  );
}
