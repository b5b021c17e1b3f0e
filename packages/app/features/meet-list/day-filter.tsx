import { deviceDay } from "@dish/domain/time/days";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { DayField } from "@dish/ui/src/elements/date-field";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import type { Days } from "./days";
import { daysFrom, weekendFrom } from "./days";

/** After it, what is left of today is the evening. */
const LUNCH_ENDS_HOUR = 15;

export type WhenFilter = Partial<Days> & { seats?: "any" };

interface DayFilterProps {
  filter: WhenFilter;
  onChange: (filter: WhenFilter) => void;
}

export function DayFilter({ filter, onChange }: DayFilterProps): ReactNode {
  const { t } = useLingui();
  const [picked, setPicked] = useState<string>();
  const now = new Date();
  const options = [
    {
      id: "today",
      label: now.getHours() < LUNCH_ENDS_HOUR ? t`Today` : t`Tonight`,
      days: daysFrom(now, 0),
    },
    { id: "tomorrow", label: t`Tomorrow`, days: daysFrom(now, 1) },
    { id: "weekend", label: t`This weekend`, days: weekendFrom(now) },
    { id: "date", label: t`Pick a day`, days: daysFrom(now, 2) },
  ];
  const { seats } = filter;
  return (
    <>
      <View className="-mx-4 -my-1">
        <ChipRow label={t`Day of the meet`}>
          {options.map(({ id, label, days }) => (
            <Chip
              key={id}
              label={label}
              selected={id === picked}
              onPress={() => {
                setPicked(id === picked ? undefined : id);
                onChange(id === picked ? { seats } : { seats, ...days });
              }}
            />
          ))}
          <Chip
            multiple
            label={t`Full tables too`}
            selected={seats === "any"}
            onPress={() => onChange({ ...filter, seats: seats ? undefined : "any" })}
          />
        </ChipRow>
      </View>
      {picked === "date" && (
        <DayField
          label={t`Day of the meet`}
          min={deviceDay(now)}
          value={filter.from}
          onChange={(day) => onChange({ seats, from: day || undefined, to: day || undefined })}
        />
      )}
    </>
  );
}
