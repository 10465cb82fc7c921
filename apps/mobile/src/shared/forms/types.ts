import type { ComponentProps } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

import type { TextField } from "@/shared/components";

/** The result of an RTK Query mutation, of which a form needs only the error. */
export type SubmitResult = PromiseLike<{ error?: unknown }>;

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** The props of a text field that has its own label, keyboard and autofill hint. */
export interface FormFieldProps<Values extends FieldValues, Output>
  extends ControlProps<Values, Output>, Partial<ComponentProps<typeof TextField>> {
  name: FieldPath<Values>;
}
