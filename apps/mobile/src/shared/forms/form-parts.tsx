import type { ReactElement } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { Banner, Button, HelpLine } from "@/shared/components";

import type { ControlProps } from "./types";

/** The error that belongs to no field. The client may be stranded, so it offers the help line. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: ControlProps<Values, Output>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  if (message === undefined) return null;

  return (
    <>
      <Banner tone="danger" message={message} />
      <HelpLine />
    </>
  );
}

interface SubmitButtonProps<Values extends FieldValues, Output> extends ControlProps<
  Values,
  Output
> {
  label: string;
  isDisabled?: boolean;
  onPress: () => Promise<void>;
}

export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control });
  return <Button {...buttonProps} isBusy={isSubmitting} />;
}
