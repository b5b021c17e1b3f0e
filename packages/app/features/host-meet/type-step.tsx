import { choiceNames, optionNames } from "@dish/app/components/meets/choice-words";
import { type Choices, optionsOf } from "@dish/domain/meets/choices";
import { MAX_FREE_SEATS, seatsFixedBy } from "@dish/domain/meets/hosting";
import { choicesOfType, type MeetType, meetTypeRules, meetTypes } from "@dish/domain/meets/types";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import type { MeetForm } from "./form";
import type { FormLimits } from "./limits";
import { SeatsField } from "./seats-field";
import { TypeOption } from "./type-option";

export function TypeStep({ form, limits }: { form: MeetForm; limits: FormLimits }): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const { field: type, fieldState } = useController({ control, name: "type" });
  const { field: choices } = useController({ control, name: "choices" });
  const picked = choices.value ?? {};
  // Where the seats are already two, a choice that only settles them has nothing to ask.
  const asked =
    limits.isForTwo && meetTypeRules[type.value].fixedSeats ? [] : choicesOfType(type.value);

  function choose(nextType: MeetType, nextChoices: Choices) {
    const freed = seatsFixedBy(type.value, picked) && MAX_FREE_SEATS;
    const seats = seatsFixedBy(nextType, nextChoices) ?? freed;
    if (seats) form.setValue("seats", seats);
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
      {!limits.isForTwo && <SeatsField form={form} meet={limits.meet} />}
    </>
  );
}
