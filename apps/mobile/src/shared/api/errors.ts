import { useCallback } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

export const refusalSchema = z.object({
  kind: z.literal("refusal"),
  status: z.number(),
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

const failureSchema = z.object({
  kind: z.enum(["offline", "timeout", "unreachable", "unexpected"]),
});

/** The server's answer to a request that it did not carry out. */
export type Refusal = z.infer<typeof refusalSchema>;

/** After any kind but "refusal", it is unknown whether the server carried the request out. */
export type ApiError = Refusal | z.infer<typeof failureSchema>;

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Narrows the `error` of a query, a mutation or a rejected `unwrap()`. */
export function toApiError(error: unknown): ApiError {
  return z.union([refusalSchema, failureSchema]).safeParse(error).data ?? { kind: "unexpected" };
}

/** The server's stable error code, or undefined if `error` is not a refusal. */
export function getErrorCode(error: unknown): string | undefined {
  return refusalSchema.safeParse(error).data?.code;
}

/** Whether the server judged the request itself, so that resending it cannot change the result. */
export function isFinalRefusal(error: ApiError): error is Refusal {
  return error.kind === "refusal" && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Returns a function that gives the message to show for any error, in the client's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const apiError = toApiError(error);
      return apiError.kind === "refusal" ? apiError.message : t(`errors.${apiError.kind}`);
    },
    [t],
  );
}

/**
 * Returns a function that shows an error in `form`: beside each field that the server names, or
 * else in `formState.errors.root`.
 */
export function useShowFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  return (error) => {
    const fieldErrors = Object.entries(refusalSchema.safeParse(error).data?.fields ?? {})
      .map(([name, message]) => ({ name: name as Path<Values>, message }))
      .filter(({ name }) => form.getValues(name) !== undefined);

    fieldErrors.forEach(({ name, message }, index) => {
      form.setError(name, { message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) form.setError("root", { message: getErrorMessage(error) });
  };
}
