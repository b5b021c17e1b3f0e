import { Star } from "@dish/ui/src/icons/star";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { pressOnSpace } from "@dish/ui/src/utils/space-key";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const STEPS = [1, 2, 3, 4, 5];

function StarMark({ lit, size }: { lit: boolean; size: number }) {
  return (
    <Star size={size} filled={lit} strokeWidth={1.5} className={lit ? "text-star" : "text-input"} />
  );
}

interface StarsProps {
  value: number;
  /** Such as "4 out of 5 stars". */
  label: string;
  size?: number;
}

export function Stars({ value, label, size = 14 }: StarsProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-px">
      {STEPS.map((step) => (
        <StarMark key={step} lit={step <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  value: number | undefined;
  onChange: (value: number) => void;
  label: string;
  /** Names one choice, such as "4 stars". */
  labelOf: (value: number) => string;
  className?: string;
}

export function StarsInput({
  value = 0,
  onChange,
  label,
  labelOf,
  className,
}: StarsInputProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses("flex-row justify-center", className)}
    >
      {STEPS.map((step) => (
        <Pressable
          key={step}
          role="radio"
          aria-label={labelOf(step)}
          aria-checked={step === value}
          onPress={() => onChange(step)}
          className="h-12 w-12 items-center justify-center rounded-lg active:opacity-60"
          {...pressOnSpace(() => onChange(step))}
        >
          <StarMark lit={step <= value} size={38} />
        </Pressable>
      ))}
    </View>
  );
}
