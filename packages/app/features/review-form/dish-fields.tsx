import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { MeanRating } from "@dish/app/components/dishes/rating";
import type { SuggestedDish } from "@dish/app/components/review-drafts/listed-dishes";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { Card } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { TextField } from "@dish/ui/src/elements/text-field";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useRef } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { Keyboard, Pressable, View } from "react-native";
import { CuisineField } from "./cuisine-field";
import { chooseDish } from "./use-dish-suggestions";
import type { Reveal } from "./use-reveal";

const ROW =
  "min-h-11 flex-row items-center gap-3 rounded-lg web:hover:opacity-90 active:opacity-60";

interface SuggestionsProps {
  dishes: SuggestedDish[];
  typed: string;
  onPick: (dish: SuggestedDish) => void;
  onNew: () => void;
}

function Suggestions({ dishes, typed, onPick, onNew }: SuggestionsProps) {
  const { t } = useLingui();
  return (
    <Card className="gap-1 pb-1.5">
      <Text variant="muted">{t`Already listed here`}</Text>
      {dishes.map((dish) => (
        <Pressable
          key={dish.id}
          role="button"
          className={`${ROW} py-1`}
          onPress={() => onPick(dish)}
        >
          <DishPhoto of={dish} className="h-10 w-10" />
          <Text variant="strong" className="flex-1">
            {dish.name}
          </Text>
          {dish.reviewCount > 0 && <MeanRating mean={dish.avgRating} />}
        </Pressable>
      ))}
      {typed && !dishes.some(({ exact }) => exact) ? (
        <Pressable role="button" className={ROW} onPress={onNew}>
          <Plus className="text-teal" />
          <Text className="flex-1 text-teal">{t`Add “${typed}” as a new dish`}</Text>
        </Pressable>
      ) : null}
    </Card>
  );
}

interface DishFieldsProps {
  form: ReviewFormHandle;
  suggestions: SuggestedDish[];
  reveal: Reveal;
}

export function DishFields({ form, suggestions, reveal }: DishFieldsProps): ReactNode {
  const { t } = useLingui();
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: "dishName" });
  const isListed = useWatch({ control, name: "dishId" }) !== null;
  // The list stands in for the cuisine, unless that is all that keeps the review from being sent.
  const lacksCuisine =
    useFormState({ control, name: "cuisine" }).errors.cuisine && !fieldState.error;

  const box = useRef<View>(null);
  const hasMatches = suggestions.length > 0 && field.value !== "";
  useEffect(() => {
    if (hasMatches) reveal(box.current);
  }, [hasMatches, reveal]);

  function type(name: string) {
    if (isListed) setValue("dishId", null);
    setValue("isNewDish", false);
    field.onChange(name);
  }

  function pickListed(dish: SuggestedDish) {
    Keyboard.dismiss();
    chooseDish(form, dish);
  }

  function addNew() {
    Keyboard.dismiss();
    setValue("isNewDish", true);
    form.clearErrors(["dishName", "cuisine"]);
  }

  return (
    <>
      <View ref={box} collapsable={false} className="gap-1.5">
        <TextField
          ref={field.ref}
          label={t`Dish`}
          placeholder={t`What did you order?`}
          hint={
            isListed
              ? t`Listed here. If you had it before, that visit stays in your diary.`
              : undefined
          }
          error={fieldState.error?.message}
          value={field.value}
          autoCorrect={false}
          enterKeyHint="done"
          onFocus={() => suggestions.length > 0 && reveal(box.current)}
          onChangeText={type}
        />
        {suggestions.length > 0 && (
          <Suggestions
            dishes={suggestions}
            typed={field.value.trim()}
            onPick={pickListed}
            onNew={addNew}
          />
        )}
      </View>
      {!isListed && (suggestions.length === 0 || lacksCuisine) && <CuisineField form={form} />}
    </>
  );
}
