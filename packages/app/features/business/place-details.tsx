import { cuisineName } from "@dish/app/components/cuisines/names";
import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { QueryView } from "@dish/app/components/page/query-view";
import {
  dietOptionWords,
  weekdayName,
  wheelchairWords,
} from "@dish/app/components/places/detail-words";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { diets, wheelchairSchema } from "@dish/domain/places/details";
import { correctDetails, getPlace } from "@dish/domain/places/endpoints";
import type { PlaceDetail } from "@dish/domain/places/place";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { ScrollView, View } from "react-native";
import {
  changesIn,
  type DetailsValues,
  detailsFormSchema,
  SOME_WEEK,
  valuesOf,
} from "./details-form-values";

interface PartProps {
  control: Control<DetailsValues, unknown, DetailsValues>;
}

function WeekFields({ control, onCopy }: PartProps & { onCopy: () => void }) {
  const { t } = useLingui();
  const copy = <Button variant="link" size="sm" onPress={onCopy}>{t`Same as Monday`}</Button>;
  return (
    <Section title={t`Opening hours`} aside={copy}>
      <Text variant="muted">{t`Such as 12:00-14:30, 19:00-23:00. Leave a day empty if you are closed.`}</Text>
      {SOME_WEEK.map((day, at) => (
        <FormTextField
          key={day}
          control={control}
          name={`week.${at}`}
          label={weekdayName(day)}
          keyboardType="numbers-and-punctuation"
        />
      ))}
    </Section>
  );
}

function Choices({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Field label={label}>
      <ChipGroup label={label}>{children}</ChipGroup>
    </Field>
  );
}

/** A second tap takes a choice back, since unknown is an answer too. */
function ChoiceFields({ control }: PartProps) {
  const { t } = useLingui();
  const { field: cuisine } = useController({ control, name: "cuisine" });
  const { field: offered } = useController({ control, name: "diets" });
  const { field: access } = useController({ control, name: "wheelchair" });
  return (
    <>
      <Choices label={t`Cuisine`}>
        {cuisines.map((each) => (
          <Chip
            key={each}
            label={cuisineName(each)}
            selected={each === cuisine.value}
            onPress={() => cuisine.onChange(each === cuisine.value ? null : each)}
          />
        ))}
      </Choices>
      <Choices label={t`Diets`}>
        {diets.map((each) => (
          <Chip
            key={each}
            multiple
            label={t(dietOptionWords[each])}
            selected={offered.value.includes(each)}
            onPress={() =>
              offered.onChange(
                diets.filter((diet) => offered.value.includes(diet) !== (diet === each)),
              )
            }
          />
        ))}
      </Choices>
      <Choices label={t`Wheelchair access`}>
        {wheelchairSchema.options.map((each) => (
          <Chip
            key={each}
            label={t(wheelchairWords[each])}
            selected={each === access.value}
            onPress={() => access.onChange(each === access.value ? null : each)}
          />
        ))}
      </Choices>
    </>
  );
}

function DetailsForm({ place }: { place: PlaceDetail }) {
  const { t } = useLingui();
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: correctDetails,
    schema: detailsFormSchema,
    defaultValues: valuesOf(place),
    draftKey: `place-details/${place.id}`,
    toInput: (values) => ({ params: { id: place.id }, body: changesIn(values, valuesOf(place)) }),
    onSuccess(saved) {
      form.reset(valuesOf(saved));
      toast.success(t`Your place’s details are saved`);
    },
  });
  const { control } = form;
  const checkHint = (waiting: unknown) =>
    waiting
      ? t`Being checked. Diners see it once it is approved.`
      : t`Checked before diners see it.`;

  function copyMonday() {
    for (const at of SOME_WEEK.keys())
      form.setValue(`week.${at}`, form.getValues("week.0"), { shouldValidate: true });
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-4 pt-1 pb-6"
      >
        <DraftNote draft={draft} />
        <FormTextField control={control} name="phone" label={t`Phone`} keyboardType="phone-pad" />
        <FormTextField
          control={control}
          name="website"
          label={t`Website`}
          hint={checkHint(place.beingChecked?.website)}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <WeekFields control={control} onCopy={copyMonday} />
        <ChoiceFields control={control} />
        <FormTextField
          control={control}
          name="otherNames"
          label={t`Other names, between commas`}
          hint={checkHint(place.beingChecked?.otherNames)}
        />
      </ScrollView>
      <View className="border-border border-t px-4 py-3">
        <Button loading={isSending} onPress={submit}>
          {needsRetry ? t`Retry` : t`Save`}
        </Button>
      </View>
    </>
  );
}

export function PlaceDetails({ placeId }: { placeId: string }): ReactNode {
  const query = useApiQuery(getPlace, { params: { id: placeId } });
  return <QueryView query={query}>{(place) => <DetailsForm place={place} />}</QueryView>;
}
