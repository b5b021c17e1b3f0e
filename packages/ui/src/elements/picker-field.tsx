import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Field, type FieldProps, fieldBox } from "./field";
import { Text } from "./text";

interface PickerFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: Icon;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens something to choose from. */
export function PickerField({
  value,
  placeholder = "",
  icon: FieldIcon,
  trailing,
  disabled,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${value ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        className={mergeClasses(
          fieldBox(field.error),
          "flex-row items-center gap-2.5 py-2 active:opacity-70",
        )}
      >
        {FieldIcon && <FieldIcon />}
        <Text className={mergeClasses("flex-1", !value && "text-muted-foreground")}>
          {value ?? placeholder}
        </Text>
        {trailing}
      </Pressable>
    </Field>
  );
}
