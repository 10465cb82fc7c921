import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** The result of an RTK Query mutation, of which a form needs only the error. */
export type SubmitResult = PromiseLike<{ error?: unknown }>;

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
