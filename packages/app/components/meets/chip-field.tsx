import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field, type FieldProps } from "@dish/ui/src/elements/field";
import type { ReactNode } from "react";

interface ChipFieldProps<Value> extends FieldProps {
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value) => void;
  /** After the last option. */
  children?: ReactNode;
}

/** One answer out of a few. */
export function ChipField<Value>({
  options,
  nameOf,
  value,
  onChange,
  children,
  ...field
}: ChipFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <ChipGroup label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
        {children}
      </ChipGroup>
    </Field>
  );
}
