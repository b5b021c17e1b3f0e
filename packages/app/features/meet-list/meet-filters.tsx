import { choiceNames, optionNames } from "@dish/app/components/meets/choice-words";
import { typeLooks } from "@dish/app/components/meets/type-looks";
import { type Choices, optionsOf } from "@dish/domain/meets/choices";
import { type MeetType, meetTypeRules, meetTypes } from "@dish/domain/meets/types";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export type MeetFilter = Choices & { type?: MeetType };

interface MeetFiltersProps {
  filter: MeetFilter;
  onChange: (filter: MeetFilter) => void;
}

export function MeetFilters({ filter, onChange }: MeetFiltersProps): ReactNode {
  const { t } = useLingui();
  const { type } = filter;
  const choice = type && meetTypeRules[type].headline;
  return (
    <View className="-mx-4 -my-1">
      <ChipRow label={t`Type of meet`}>
        <Chip
          label={t({ message: "All", context: "meets" })}
          selected={!type}
          onPress={() => onChange({})}
        />
        {meetTypes.map((each) => (
          <Chip
            key={each}
            icon={typeLooks[each].icon}
            tone={typeLooks[each].tone}
            label={t(typeLooks[each].name)}
            selected={each === type}
            onPress={() => onChange({ type: each })}
          />
        ))}
      </ChipRow>
      {choice && (
        <ChipRow key={choice} label={t(choiceNames[choice])}>
          {optionsOf(choice).map((option) => (
            <Chip
              key={option}
              label={t(optionNames[option])}
              selected={filter[choice] === option}
              onPress={() =>
                onChange(filter[choice] === option ? { type } : { type, [choice]: option })
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
