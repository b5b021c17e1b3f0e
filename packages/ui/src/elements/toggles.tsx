import { Check } from "@dish/ui/src/icons/check";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { pressOnSpace } from "@dish/ui/src/utils/space-key";
import * as CheckboxPrimitive from "@rn-primitives/checkbox";
import * as SwitchPrimitive from "@rn-primitives/switch";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./text";

interface ToggleProps {
  label: string;
  hint?: string;
  checked: boolean;
  onCheckedChange: (checked: boolean) => void;
  disabled?: boolean;
}

function rowStyles(disabled?: boolean): string {
  return mergeClasses(
    "min-h-11 flex-row items-center gap-3 rounded-lg py-1 active:opacity-70",
    disabled && "opacity-40",
  );
}

function Words({ label, hint }: Pick<ToggleProps, "label" | "hint">) {
  return (
    <View className="flex-1">
      <Text className="font-medium">{label}</Text>
      {hint ? <Text variant="muted">{hint}</Text> : null}
    </View>
  );
}

export function Switch({ label, hint, ...props }: ToggleProps): ReactNode {
  return (
    <SwitchPrimitive.Root asChild aria-label={label} {...props}>
      {/* Left to itself, the primitive adds "on" or "off", in English. */}
      <Pressable aria-valuetext={undefined} className={rowStyles(props.disabled)}>
        <Words label={label} hint={hint} />
        <View
          className={mergeClasses(
            "h-7 w-12 justify-center rounded-full px-0.5",
            props.checked ? "items-end bg-primary" : "items-start bg-input",
          )}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      </Pressable>
    </SwitchPrimitive.Root>
  );
}

export function Checkbox({ label, hint, ...props }: ToggleProps): ReactNode {
  return (
    <CheckboxPrimitive.Root asChild aria-label={label} {...props}>
      <Pressable
        className={rowStyles(props.disabled)}
        {...pressOnSpace(() => props.onCheckedChange(!props.checked))}
      >
        <View
          className={mergeClasses(
            "h-6 w-6 items-center justify-center rounded-md border-2",
            props.checked ? "border-primary bg-primary" : "border-input",
          )}
        >
          {props.checked && <Check size={16} strokeWidth={3} className="text-primary-foreground" />}
        </View>
        <Words label={label} hint={hint} />
      </Pressable>
    </CheckboxPrimitive.Root>
  );
}
