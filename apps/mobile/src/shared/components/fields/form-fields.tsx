import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { Checkbox, type CheckboxProps } from "../controls/checkbox";
import { ChipGroup, type ChipGroupProps } from "../controls/chip";
import { CodeInput, type CodeInputProps } from "./code-input";
import { Field } from "./field";
import { TextField, type TextFieldProps } from "./text-field";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

export function FormCodeInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<CodeInputProps, "value" | "onChangeText">): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <CodeInput ref={ref} value={value} onChangeText={onChange} error={error?.message} {...props} />
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<CheckboxProps, "isChecked" | "onChange">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Checkbox
      isChecked={Boolean(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> &
  Omit<ChipGroupProps<string | number>, "value" | "onChange">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={props.label} error={fieldState.error?.message}>
      <ChipGroup<string | number> value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
