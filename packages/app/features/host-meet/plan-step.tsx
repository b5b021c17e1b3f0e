import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { joinFacts } from "@dish/app/components/dishes/words";
import { ClosedWarning } from "@dish/app/components/meets/closed-warning";
import { zoneWords } from "@dish/app/components/meets/when";
import { problemWords } from "@dish/app/utils/api/problem-words";
import { MIN_NOTICE_MS } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { Banner } from "@dish/ui/src/elements/banner";
import { DateTimeField } from "@dish/ui/src/elements/date-field";
import { PickerField } from "@dish/ui/src/elements/picker-field";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { Lock } from "@dish/ui/src/icons/lock";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { AudienceFields } from "./audience-fields";
import { DishIdeas } from "./dish-ideas";
import { DishPicker } from "./dish-picker";
import { type MeetForm, tomorrowEvening } from "./form";
import type { Companion, FormLimits } from "./limits";
import { useChosenDish, useProspects } from "./queries";

function StartField({ form, timeZone }: { form: MeetForm; timeZone: string }) {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control: form.control, name: "startsAt" });
  const opening = useProspects(form).data?.opening;

  useEffect(() => {
    if (field.value) return;
    const suggested = tomorrowEvening(timeZone, new Date()).toISOString();
    form.setValue("startsAt", suggested, { shouldValidate: true });
  }, [form, field.value, timeZone]);

  if (!field.value) return null;
  const zone = zoneWords({ startsAt: field.value, timeZone });
  return (
    <>
      <DateTimeField
        label={t`Date and time`}
        hint={zone ? t`${zone}, at least an hour from now.` : t`At least an hour from now.`}
        error={fieldState.error?.message}
        timeZone={timeZone}
        min={addMs(new Date(), MIN_NOTICE_MS)}
        value={new Date(field.value)}
        onChange={(instant) => {
          field.onChange(instant.toISOString());
          field.onBlur();
        }}
      />
      <ClosedWarning opening={opening} startsAt={field.value} />
    </>
  );
}

function DishAndTime({ form, companion }: { form: MeetForm; companion?: Companion }) {
  const { t } = useLingui();
  const [isPicking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: "dishId" });
  const { data: dish, error, isLoading } = useChosenDish(form);
  const isGone = fieldState.error?.type === "server" || error?.code === "not_found";
  const failure = fieldState.error?.message ?? (error ? problemWords(error) : undefined);
  return (
    <>
      {dish && <DishPhoto of={dish} size="medium" className="h-40 w-full rounded-xl" />}
      <PickerField
        label={t`Dish`}
        icon={Utensils}
        value={dish && joinFacts(dish.name, dish.placeName)}
        placeholder={isLoading ? t`Loading` : t`Pick a dish`}
        error={isGone ? t`This dish is no longer listed. Pick another.` : failure}
        trailing={<ChevronDown size={18} className="text-muted-foreground" />}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DishPicker
          onClose={() => setPicking(false)}
          onPick={(id) => {
            field.onChange(id);
            field.onBlur();
          }}
        />
      )}
      {companion && !field.value && <DishIdeas companion={companion} onPick={field.onChange} />}
      {dish && <StartField form={form} timeZone={dish.timeZone} />}
    </>
  );
}

export function PlanStep({ form, limits }: { form: MeetForm; limits: FormLimits }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {limits.isLocked ? (
        <Banner
          icon={Lock}
          message={t`A guest has joined, so the dish, time and type are settled.`}
        />
      ) : (
        <DishAndTime form={form} companion={limits.companion} />
      )}
      {limits.isForTwo ? (
        <Banner
          tone="teal"
          icon={Lock}
          message={t`Only the two of you will see this meet. The invitation is free.`}
        />
      ) : (
        <AudienceFields form={form} limits={limits} />
      )}
    </>
  );
}
