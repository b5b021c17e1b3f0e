import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { fullWhenWords } from "@dish/app/components/meets/when";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { MeetForm } from "./form";
import { useChosenDish } from "./queries";

export function PlanSummary({
  form,
  onChange,
}: {
  form: MeetForm;
  onChange?: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { data: dish } = useChosenDish(form);
  const startsAt = useWatch({ control: form.control, name: "startsAt" });
  const isStacked = useIsLargeText();
  if (!dish) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      {!isStacked && <DishPhoto of={dish} className="h-14 w-14" />}
      <View className={isStacked ? "w-full" : "flex-1"}>
        <Text variant="strong" numberOfLines={2}>
          {dish.name}
        </Text>
        <Text variant="muted" numberOfLines={1}>
          {dish.placeName}
        </Text>
        <Text variant="muted">{fullWhenWords({ startsAt, timeZone: dish.timeZone })}</Text>
      </View>
      {onChange && (
        <Button
          variant="link"
          size="sm"
          className={isStacked ? "-ml-3" : "-mr-3"}
          onPress={onChange}
        >
          {t({ message: "Change", context: "verb" })}
        </Button>
      )}
    </View>
  );
}
