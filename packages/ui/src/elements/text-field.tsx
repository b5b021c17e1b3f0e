import { Search } from "@dish/ui/src/icons/search";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Field, type FieldProps, fieldBox } from "./field";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// A size with no line height: iOS pushes one-line text down when it has one.
const INK = "text-[1rem] text-foreground placeholder:text-muted-foreground";

export type TextFieldProps = FieldProps & InputProps;

/** With `multiline`, a text area. */
export function TextField({
  label,
  hint,
  error,
  counter,
  className,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} counter={counter} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={props.multiline ? "top" : "center"}
        // A text area grows instead: iOS would not lift one that scrolls above the keyboard.
        scrollEnabled={props.multiline ? false : undefined}
        className={mergeClasses(
          fieldBox(error),
          INK,
          "focus:border-primary web:outline-offset-0",
          props.multiline && "min-h-28 py-3 web:[field-sizing:content]",
        )}
        {...props}
      />
    </Field>
  );
}

interface SearchFieldProps extends InputProps {
  /** Read by screen readers, and shown while the field is empty unless there is a placeholder. */
  label: string;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, className, ...props }: SearchFieldProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-2 rounded-full border border-input bg-card pr-1 pl-4 web:ring-primary web:has-[input:focus]:ring-2",
        className,
      )}
    >
      <Search className="text-muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className={mergeClasses(INK, "min-h-11 min-w-0 flex-1 web:outline-none")}
        {...props}
      />
      {trailing}
    </View>
  );
}
