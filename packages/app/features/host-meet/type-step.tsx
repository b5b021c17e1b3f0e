import { choiceNames, optionNames } from "@dish/app/components/meets/choice-words";
import { type Choices, optionsOf } from "@dish/domain/meets/choices";
import { MAX_FREE_SEATS, seatsFixedBy } from "@dish/domain/meets/hosting";
import { choicesOfType, type MeetType, meetTypeRules, meetTypes } from "@dish/domain/meets/types";
import { Banner } from "@dish/ui/src/elements/banner";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { Text } from "@dish/ui/src/elements/text";
import { Info } from "@dish/ui/src/icons/info";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import type { MeetForm } from "./form";
import type { FormLimits } from "./limits";
import { SeatsField } from "./seats-field";
import { TypeOption } from "./type-option";

/** What a type that people must opt in to does to a friends-only meet and its co-host. */
function OptInNote({ form, limits }: { form: MeetForm; limits: FormLimits }) {
  const { t } = useLingui();
  if (!form.getValues("private")) return null;
  const hasCoHost = Boolean(form.getValues("coHostId") ?? limits.meet?.coHostId);
  return (
    <Banner
      tone="rose"
      icon={Info}
      title={hasCoHost ? t`You will host this one alone` : undefined}
      message={t`All your friends can see it, but only those open to romantic meets are told.`}
    />
  );
}

export function TypeStep({ form, limits }: { form: MeetForm; limits: FormLimits }): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const { field: type, fieldState } = useController({ control, name: "type" });
  const { field: choices } = useController({ control, name: "choices" });
  const picked = choices.value ?? {};
  // Where the seats are already two, a choice that only settles them has nothing to ask.
  const asked =
    limits.isForTwo && meetTypeRules[type.value].fixedSeats ? [] : choicesOfType(type.value);

  // What the host had picked comes back after a choice that settled the seats.
  const [ownSeats, setOwnSeats] = useState<number>(MAX_FREE_SEATS);

  function choose(nextType: MeetType, nextChoices: Choices) {
    const wanted = seatsFixedBy(type.value, picked)
      ? ownSeats
      : (form.getValues("seats") ?? ownSeats);
    setOwnSeats(wanted);
    form.setValue("seats", seatsFixedBy(nextType, nextChoices) ?? wanted);
    if (meetTypeRules[nextType].title !== meetTypeRules[type.value].title)
      form.setValue("title", "");
    type.onChange(nextType);
    choices.onChange(nextChoices);
  }

  const label = t`What kind of meal is it?`;
  return (
    <>
      <Field label={label} error={fieldState.error?.message}>
        <View role="group" aria-label={label} className="gap-2.5 pt-1">
          {(limits.isLocked ? [type.value] : meetTypes).map((each) => (
            <TypeOption
              key={each}
              type={each}
              selected={each === type.value}
              onSelect={() => each !== type.value && choose(each, meetTypeRules[each].choices)}
            >
              {each === type.value &&
                asked.map((choice) => (
                  <View key={choice} className="gap-1 px-3 pb-2">
                    {asked.length > 1 && <Text variant="caption">{t(choiceNames[choice])}</Text>}
                    <ChipGroup label={t(choiceNames[choice])}>
                      {optionsOf(choice).map((option) => (
                        <Chip
                          key={option}
                          label={t(optionNames[option])}
                          selected={picked[choice] === option}
                          onPress={() => choose(each, { ...picked, [choice]: option })}
                        />
                      ))}
                    </ChipGroup>
                  </View>
                ))}
            </TypeOption>
          ))}
        </View>
      </Field>
      {meetTypeRules[type.value].optIn && !limits.isForTwo && type.value !== limits.meet?.type && (
        <OptInNote form={form} limits={limits} />
      )}
      {!limits.isForTwo && <SeatsField form={form} meet={limits.meet} />}
    </>
  );
}
