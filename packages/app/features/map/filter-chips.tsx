import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { SlidersHorizontal } from "@dish/ui/src/icons/sliders-horizontal";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useChoices } from "./chip-choices";
import { FilterDialog } from "./filter-dialog";
import type { FilterControls } from "./filters";

export function FilterChips({
  filters,
  sort,
}: Pick<FilterControls, "filters" | "sort">): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const [tapped, setTapped] = useState<string[]>([]);
  const { quick, diet, price, cuisine } = useChoices(filters);
  // What a link or the dialog chose comes first, or its chip could be out of sight.
  const chosenElsewhere = [...quick, ...diet, ...price, ...cuisine].filter(
    ({ id, selected }) => selected && !tapped.includes(id),
  );
  const shown = new Set([...chosenElsewhere, ...quick, ...cuisine]);
  return (
    <>
      <ChipRow label={t`Filters`}>
        <Chip
          icon={SlidersHorizontal}
          label={t`Filters`}
          onPress={() => {
            setTapped([]);
            setOpen(true);
          }}
        />
        {[...shown].map(({ id, onPress, ...chip }) => (
          <Chip
            key={id}
            {...chip}
            onPress={() => {
              setTapped((ids) =>
                chip.selected ? ids.filter((each) => each !== id) : [...ids, id],
              );
              onPress();
            }}
          />
        ))}
      </ChipRow>
      {isOpen && <FilterDialog filters={filters} sort={sort} onClose={() => setOpen(false)} />}
    </>
  );
}
