import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { payerNames, tableLanguageNames } from "@dish/app/components/meets/choice-words";
import { payers, tableLanguages } from "@dish/domain/meets/choices";
import { DESCRIPTION_LIMIT } from "@dish/domain/meets/hosting";
import { needsWords } from "@dish/domain/meets/types";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { ChipField } from "./chip-field";
import type { MeetForm } from "./form";

export function DetailsStep({ form: { control } }: { form: MeetForm }): ReactNode {
  const { t } = useLingui();
  const needsDescription = needsWords(useWatch({ control, name: "type" }));
  const { field: payer } = useController({ control, name: "payer" });
  const { field: language } = useController({ control, name: "language" });
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        multiline
        limit={DESCRIPTION_LIMIT}
        label={
          needsDescription ? t`What do you have in mind?` : t`A word for your guests (optional)`
        }
        hint={
          needsDescription
            ? t`The meet opens once a moderator has checked this.`
            : t`The meet opens at once. This shows when a moderator has checked it.`
        }
      />
      <ChipField
        label={t`Who pays?`}
        options={payers}
        nameOf={(option) => t(payerNames[option])}
        value={payer.value}
        onChange={payer.onChange}
      />
      <ChipField
        label={t`Language at the table`}
        options={tableLanguages}
        nameOf={(option) => t(tableLanguageNames[option])}
        value={language.value}
        onChange={language.onChange}
      />
    </>
  );
}
