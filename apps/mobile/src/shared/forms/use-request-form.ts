import { useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { ZodType, ZodTypeDef } from "zod/v3";

import { useShowFormError } from "@/shared/api/errors";
import { haptics } from "@/shared/components";

import { createSchemaResolver } from "./schema-resolver";
import type { SubmitResult } from "./types";

interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: ZodType<Output, ZodTypeDef, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Output) => SubmitResult;
}

export interface RequestForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => Promise<void>;
}

/** A form that sends one request at a time and shows that request's error. */
export function useRequestForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: RequestFormOptions<Values, Output>): RequestForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: createSchemaResolver(schema),
    defaultValues,
  });
  const showError = useShowFormError(form);
  // The return key and a code's last digit submit too, so a busy button is not guard enough.
  const isSubmitting = useRef(false);

  async function sendValues(values: Output): Promise<void> {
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
