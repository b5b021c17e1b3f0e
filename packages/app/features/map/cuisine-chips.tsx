import { cuisineName } from "@dish/app/components/cuisines/names";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { Chip, ChipGroup, ChipRow } from "@dish/ui/src/elements/chip";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { ChevronUp } from "@dish/ui/src/icons/chevron-up";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { type Filters, setChips } from "./filters";

interface CuisineChipsProps extends Pick<Filters, "cuisine" | "saved"> {
  /** Adds a button that spreads the chips over several lines: a mouse cannot swipe a row. */
  canUnfold?: boolean;
}

export const CuisineChips = memo(function CuisineChips({
  cuisine: chosen,
  saved,
  canUnfold,
}: CuisineChipsProps): ReactNode {
  const { t } = useLingui();
  const [isUnfolded, setUnfolded] = useState(false);
  const tapped = useRef<string>(undefined);
  // A cuisine that a link chose comes first, or its chip could be out of sight.
  const [linked, setLinked] = useState(chosen);

  useEffect(() => {
    if (chosen && chosen !== tapped.current) setLinked(chosen);
  }, [chosen]);

  const Chips = isUnfolded ? ChipGroup : ChipRow;
  return (
    <View className="flex-row items-start">
      <Chips label={t`Filters`} className={mergeClasses("flex-1", isUnfolded && "py-1 pl-4")}>
        <Chip
          label={t({ message: "All", context: "cuisines" })}
          selected={!chosen}
          onPress={() => setChips({ cuisine: undefined })}
        />
        <Chip
          multiple
          icon={Bookmark}
          label={t`Want to try`}
          selected={Boolean(saved)}
          onPress={() => setChips({ saved: saved ? undefined : "true" })}
        />
        {[...new Set([linked ?? cuisines[0], ...cuisines])].map((cuisine) => (
          <Chip
            key={cuisine}
            label={cuisineName(cuisine)}
            selected={cuisine === chosen}
            onPress={() => {
              tapped.current = cuisine;
              setChips({ cuisine: cuisine === chosen ? undefined : cuisine });
            }}
          />
        ))}
      </Chips>
      {canUnfold && (
        <IconButton
          icon={isUnfolded ? ChevronUp : ChevronDown}
          label={isUnfolded ? t`Fewer cuisines` : t`Every cuisine`}
          className="mt-1 mr-2"
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
});
