import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { ChipField } from "@dish/app/components/meets/chip-field";
import { payerNames, tableLanguageNames } from "@dish/app/components/meets/choice-words";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import { payers, tableLanguages } from "@dish/domain/meets/choices";
import { DESCRIPTION_LIMIT, TITLE_LIMIT } from "@dish/domain/meets/hosting";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Banner } from "@dish/ui/src/elements/banner";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import type { MeetForm } from "./form";
import type { FormLimits } from "./limits";
import { OutingTime } from "./outing-time";

export function DetailsStep({ form, limits }: { form: MeetForm; limits: FormLimits }): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const { title } = meetTypeRules[useWatch({ control, name: "type" })];
  const { field: payer } = useController({ control, name: "payer" });
  const { field: language } = useController({ control, name: "language" });
  const rejection = limits.meet?.descRejectionReason;
  return (
    <>
      {rejection ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t`These words were not accepted. Change them to have them checked again.`}
          message={reasonWords(rejection)}
        />
      ) : null}
      {title && (
        <FormTextField
          control={control}
          name="title"
          limit={TITLE_LIMIT}
          label={
            title === "meet" ? t`What do you have in mind?` : t`Where to afterwards? (optional)`
          }
          placeholder={title === "meet" ? t`Language swap over lunch` : t`Picasso Museum`}
        />
      )}
      {title === "outing" && <OutingTime form={form} />}
      <FormTextField
        control={control}
        name="description"
        multiline
        limit={DESCRIPTION_LIMIT}
        label={t`A word for your guests (optional)`}
        hint={
          title === "meet"
            ? t`The meet opens once a moderator has checked your words.`
            : t`The meet opens at once. Your words show when a moderator has checked them.`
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
