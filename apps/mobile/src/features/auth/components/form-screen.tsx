import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { PageHeading, Screen } from "@/shared/components";

import type { RequestForm } from "../lib/use-request-form";
import { FormError, SubmitButton } from "./form-parts";

interface FormScreenProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  description: string;
  submitLabel: string;
  requestForm: RequestForm<Values>;
  /** Shown under the submit button. */
  alternative?: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  description,
  submitLabel,
  requestForm: { form, submit },
  alternative,
  children,
}: FormScreenProps<Values>): ReactElement {
  return (
    <Screen
      footer={
        <>
          <SubmitButton control={form.control} label={submitLabel} onPress={submit} />
          {alternative}
        </>
      }
    >
      <PageHeading title={title} description={description} />
      <FormError control={form.control} />
      {children}
    </Screen>
  );
}
