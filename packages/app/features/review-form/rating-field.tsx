import { starWords } from "@dish/app/components/dishes/words";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { haptics } from "@dish/app/utils/haptics";
import { FieldError } from "@dish/ui/src/elements/field";
import { StarsInput } from "@dish/ui/src/elements/stars";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import type { Reveal } from "./use-reveal";

export function RatingField({
  form,
  reveal,
}: {
  form: ReviewFormHandle;
  reveal: Reveal;
}): ReactNode {
  const { t } = useLingui();
  const { field, fieldState, formState } = useController({ control: form.control, name: "rating" });
  const box = useRef<View>(null);
  // The stars have no text to focus, and are usually out of view by the time of submitting.
  const refusals = fieldState.invalid ? formState.submitCount : 0;
  useEffect(() => {
    if (refusals > 0) reveal(box.current);
  }, [refusals, reveal]);

  return (
    <View ref={box} collapsable={false} className="-my-1.5 items-center">
      <StarsInput
        label={t`Your rating`}
        labelOf={starWords}
        value={field.value ?? undefined}
        onChange={(rating) => {
          haptics.selection();
          field.onChange(rating);
        }}
      />
      {fieldState.invalid && <FieldError>{t`Give it 1 to 5 stars.`}</FieldError>}
    </View>
  );
}
