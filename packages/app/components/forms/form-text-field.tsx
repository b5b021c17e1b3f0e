import { formatFigure } from "@dish/app/utils/format";
import { textLength } from "@dish/domain/text/user-text";
import { TextField, type TextFieldProps } from "@dish/ui/src/elements/text-field";
import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shows a counter up to this length. The schema, not the field, refuses a longer text. */
  limit?: number;
}

/** A text field of a react-hook-form form, with its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  limit,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? "";
  return (
    <TextField
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      counter={limit ? `${formatFigure(textLength(text))} / ${formatFigure(limit)}` : undefined}
      {...props}
    />
  );
}
