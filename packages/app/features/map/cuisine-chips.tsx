import { cuisines } from "@dish/domain/dishes/cuisines";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { cuisineName } from "../cuisines/names";
import type { FilterControls } from "./filters";

export function CuisineChips({ controls }: { controls: FilterControls }): ReactNode {
  const { t } = useLingui();
  const { cuisine: chosen, saved } = controls.filters;
  const tapped = useRef<string>(undefined);
  // A cuisine that a link chose comes first, or its chip could be out of sight.
  const [linked, setLinked] = useState(chosen);

  useEffect(() => {
    if (chosen && chosen !== tapped.current) setLinked(chosen);
  }, [chosen]);

  return (
    <ChipRow label={t`Filters`}>
      <Chip
        label={t({ message: "All", context: "cuisines" })}
        selected={!chosen}
        onPress={() => controls.setCuisine(undefined)}
      />
      <Chip
        multiple
        icon={Bookmark}
        label={t({ message: "Saved", context: "dishes" })}
        selected={Boolean(saved)}
        onPress={controls.toggleSaved}
      />
      {[...new Set([linked ?? cuisines[0], ...cuisines])].map((cuisine) => (
        <Chip
          key={cuisine}
          label={cuisineName(cuisine)}
          selected={cuisine === chosen}
          onPress={() => {
            tapped.current = cuisine;
            controls.setCuisine(cuisine === chosen ? undefined : cuisine);
          }}
        />
      ))}
    </ChipRow>
  );
}
