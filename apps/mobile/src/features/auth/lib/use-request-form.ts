import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { ZodType } from "zod";

import { useShowFormError } from "@/shared/api/errors";
import { haptics } from "@/shared/components";

import type { SubmitResult } from "./types";

interface RequestFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => SubmitResult;
}

export interface RequestForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submit: () => Promise<void>;
}

/** A form that sends one request at a time and shows that request's error. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const showError = useShowFormError(form);
  // The return key and a code's last digit submit too, so a busy button is not guard enough.
  const isSubmitting = useRef(false);

  async function sendValues(values: Values): Promise<void> {
    const { error } = await onSubmit(values);
    if (error === undefined) return;
    haptics.playError();
    showError(error);
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form
      .handleSubmit(sendValues)()
      .finally(() => (isSubmitting.current = false));
  }

  return { form, submit };
}
