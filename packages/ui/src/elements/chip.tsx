import { type Tone, tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { pressOnSpace } from "@dish/ui/src/utils/space-key";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { InheritedTextClass, Text } from "./text";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** Several may be selected at once, so it is a checkbox and not a radio. */
  multiple?: boolean;
  icon?: Icon;
  /** Colours the icon. */
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  multiple,
  icon: ChipIcon,
  tone = "neutral",
  disabled,
  className,
}: ChipProps): ReactNode {
  const isChoice = selected !== undefined;
  const choiceRole = multiple ? "checkbox" : "radio";
  return (
    <Pressable
      role={isChoice ? choiceRole : "button"}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      className={mergeClasses(
        "min-h-11 max-w-full justify-center rounded-3xl active:opacity-70",
        disabled && "opacity-40",
      )}
      {...(isChoice && !disabled && pressOnSpace(onPress))}
    >
      <View
        className={mergeClasses(
          "min-h-10 min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1",
          selected ? "border-primary bg-primary" : "border-border bg-card web:hover:bg-muted",
          className,
        )}
      >
        <InheritedTextClass value={selected ? "text-primary-foreground" : undefined}>
          {ChipIcon && <ChipIcon size={16} className={selected ? undefined : tones[tone].text} />}
          <Text className="shrink font-medium text-sm">{label}</Text>
        </InheritedTextClass>
      </View>
    </Pressable>
  );
}

interface ChipsProps {
  /** Names the group for screen readers. */
  label: string;
  children: ReactNode;
  className?: string;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, children, className }: ChipsProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className={mergeClasses("max-w-full flex-row flex-wrap gap-x-2 gap-y-1", className)}
    >
      {children}
    </View>
  );
}

/** Chips on one scrolling line. Inside a padded screen, `-mx-4` lets it run to the edges. */
export function ChipRow({ label, children, className }: ChipsProps): ReactNode {
  return (
    <View role="group" aria-label={label} className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {children}
      </ScrollView>
    </View>
  );
}
