import { weekdayName } from "@dish/app/components/places/detail-words";
import { openingWords } from "@dish/app/components/places/opening-words";
import type { Opening } from "@dish/domain/places/opening";
import type { DayHours } from "@dish/domain/places/week";
import { InheritedTextClass, Text } from "@dish/ui/src/elements/text";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { ChevronUp } from "@dish/ui/src/icons/chevron-up";
import { tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

interface HoursToggleProps {
  opening: Opening | null;
  expanded: boolean;
  onPress: () => void;
}

/** It looks like the badges beside it, and reaches above and below them for a thumb. */
export function HoursToggle({ opening, expanded, onPress }: HoursToggleProps): ReactNode {
  const { t } = useLingui();
  const words = openingWords(opening);
  const tone = tones[words && opening?.open ? "green" : "neutral"];
  const Chevron = expanded ? ChevronUp : ChevronDown;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      onPress={onPress}
      className="-my-2.5 max-w-full py-2.5 active:opacity-70"
    >
      <View
        className={mergeClasses(
          "flex-row items-center gap-1 rounded-2xl py-1 pr-1.5 pl-2",
          tone.soft,
        )}
      >
        <InheritedTextClass value={tone.text}>
          <Text className="shrink font-semibold text-xs">{words ?? t`Opening hours`}</Text>
          <Chevron size={14} />
        </InheritedTextClass>
      </View>
    </Pressable>
  );
}

export function WeekTable({ week }: { week: DayHours[] }): ReactNode {
  const { t } = useLingui();
  const spanWords = ({ from, to }: DayHours["spans"][number]) => {
    if (!to) return t`from ${from}`;
    return from === "00:00" && to === from ? t`All day` : `${from}–${to}`;
  };
  return (
    <View
      role="list"
      aria-label={t`Opening hours`}
      className="gap-1.5 rounded-xl border border-border p-3"
    >
      {week.map(({ day, spans }, later) => {
        const weight = later === 0 ? "font-semibold text-sm" : "text-sm";
        return (
          <View key={day} role="listitem" className="flex-row flex-wrap justify-between gap-x-4">
            <Text className={weight}>{weekdayName(day)}</Text>
            <Text
              className={mergeClasses(
                weight,
                "shrink",
                spans.length === 0 && "text-muted-foreground",
              )}
            >
              {spans.map(spanWords).join(", ") || t({ message: "Closed", context: "a place" })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
