import type { ReactElement } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { Banner, Button, HelpLine } from "@/shared/components";

import type { FormFieldProps } from "../lib/types";

type ControlProps<Values extends FieldValues> = Pick<FormFieldProps<Values, Values>, "control">;

/** The error that belongs to no field. The client may be locked out, so it offers the help line. */
export function FormError<Values extends FieldValues>({
  control,
}: ControlProps<Values>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  if (message === undefined) return null;

  return (
    <>
      <Banner tone="danger" message={message} />
      <HelpLine />
    </>
  );
}

export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: ControlProps<Values> & { label: string; onPress: () => Promise<void> }): ReactElement {
  const { isSubmitting } = useFormState({ control });
  return <Button {...buttonProps} isBusy={isSubmitting} />;
}
