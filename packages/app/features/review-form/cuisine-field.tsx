import { cuisineName } from "@dish/app/components/cuisines/names";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

const COMMONEST = 6;

export function CuisineField({ form }: { form: ReviewFormHandle }): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control: form.control, name: "cuisine" });
  const [showsAll, setShowsAll] = useState(false);
  const shown = cuisines.filter(
    (cuisine, index) => showsAll || index < COMMONEST || cuisine === field.value,
  );

  return (
    <Field label={t`Cuisine`} error={fieldState.error?.message}>
      <ChipGroup label={t`Cuisine`}>
        {shown.map((cuisine) => (
          <Chip
            key={cuisine}
            label={cuisineName(cuisine)}
            selected={cuisine === field.value}
            onPress={() => {
              field.onChange(cuisine);
              setShowsAll(false);
            }}
          />
        ))}
        {!showsAll && <Chip icon={ChevronDown} label={t`More`} onPress={() => setShowsAll(true)} />}
      </ChipGroup>
    </Field>
  );
}
