import { DishRow } from "@dish/app/components/dishes/dish-row";
import { openDish } from "@dish/app/components/dishes/open-dish";
import { SaveButton } from "@dish/app/components/dishes/save-button";
import { DishTile } from "@dish/app/components/taste/dish-tile";
import { ratingsWords } from "@dish/app/components/taste/words";
import type { ProfileTaste } from "@dish/domain/taste/taste";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

interface TasteProps {
  taste: ProfileTaste;
  name: string;
}

export function BothLoved({ taste, name }: TasteProps): ReactNode {
  const { t } = useLingui();
  const isLarge = useIsLargeText();
  const more = taste.lovedCount - taste.loved.length;
  if (taste.loved.length === 0) return null;
  return (
    <Section
      title={
        taste.basis === "namesakes" ? t`You both loved, at different places` : t`You both loved`
      }
      aside={more > 0 && <Text variant="muted">{t`and ${more} more`}</Text>}
    >
      <View className="-mx-1 flex-row flex-wrap gap-y-3">
        {taste.loved.map((dish) => (
          <DishTile
            key={dish.id}
            dish={dish}
            caption={ratingsWords(dish, name)}
            onPress={() => openDish(dish)}
            className={isLarge ? "w-1/2 px-1" : "w-1/3 px-1"}
          />
        ))}
      </View>
    </Section>
  );
}

export function FavouritesToTry({ taste, name }: TasteProps): ReactNode {
  const { t } = useLingui();
  const verdict = (displayName: string, rating: number) => t`${displayName} gave it ${rating}`;
  if (taste.toTry.length === 0) return null;
  return (
    <Section title={t`${name}’s favourites to try`}>
      {taste.toTry.map((dish) => (
        <View key={dish.id} className="-mr-2 flex-row items-center gap-1">
          <DishRow dish={dish} reason={verdict(name, dish.theirRating)} className="flex-1" />
          <SaveButton dish={dish} variant="ghost" />
        </View>
      ))}
    </Section>
  );
}
