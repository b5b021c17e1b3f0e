import { DishRow } from "@dish/app/components/dishes/dish-row";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { listDishes, SEARCH_LIMIT } from "@dish/domain/dishes/endpoints";
import { boxAround, formatBox } from "@dish/domain/geo/box";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Star } from "@dish/ui/src/icons/star";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

const REACH_METRES = 10_000;

interface DishPickerProps {
  onPick: (dishId: string) => void;
  onClose: () => void;
}

/** Inside the dialog, whose content would get text held above it one render late. */
function DishSearch({ onPick, onClose }: DishPickerProps) {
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
      title={q ? t`No dish found` : t`Nobody has rated a dish here yet`}
      message={t`A meet is about a dish that someone has rated. Rate one that you like, and host it once it is published.`}
    >
      <Button icon={Star} onPress={() => router.push("/review/new")}>
        {t`Rate a dish`}
      </Button>
      <Button variant="ghost" onPress={() => router.navigate("/")}>
        {t`See the places on the map`}
      </Button>
    </EmptyState>
  );
  return (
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
  );
}

export function DishPicker(props: DishPickerProps): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog open onClose={props.onClose} title={t`Pick a dish`}>
      <DishSearch {...props} />
    </Dialog>
  );
}
