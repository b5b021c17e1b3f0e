import { FieldError } from "@dish/ui/src/elements/field";
import { StarsInput } from "@dish/ui/src/elements/stars";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { haptics } from "../../utils/haptics";
import type { ReviewFormHandle } from "./values";

const starWords = (count: number) => plural(count, { one: "# star", other: "# stars" });

export function RatingField({ form }: { form: ReviewFormHandle }): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control: form.control, name: "rating" });
  return (
    <View className="-my-1.5 items-center">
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
