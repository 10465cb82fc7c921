import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { PageHeading, Screen } from "@/shared/components";

import { FormError, SubmitButton } from "./form-parts";
import type { RequestForm } from "./use-request-form";

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  description?: string;
  submitLabel: string;
  requestForm: RequestForm<Values, Output>;
  /** Shown under the submit button. */
  alternative?: ReactNode;
  /** The header of the underlying `Screen`. */
  screenProps?: Omit<ComponentProps<typeof Screen>, "footer" | "children">;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  description,
  submitLabel,
  requestForm: { form, submit },
  alternative,
  screenProps,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  return (
    <Screen
      {...screenProps}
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
