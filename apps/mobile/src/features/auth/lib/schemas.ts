import type { TFunction } from "i18next";
import { z } from "zod/v3";

import { parsePhone } from "@/shared/lib/phone";

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;
// zod's own `email()` refuses addresses with letters outside ASCII, which the server accepts.
const EMAIL_PATTERN = /^[^\s@"]{1,64}@[^\s@]{1,255}$/u;

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function buildEmailSchema(t: TFunction): z.ZodType<string, z.ZodTypeDef, string> {
  return z.string().trim().regex(EMAIL_PATTERN, t("validation.email"));
}

/** The output is in E.164. */
export function buildPhoneSchema(t: TFunction): z.ZodType<string, z.ZodTypeDef, string> {
  return z
    .string()
    .transform(parsePhone)
    .pipe(z.string({ message: t("validation.phone") }));
}

export function buildCodeSchema(t: TFunction): z.ZodType<string, z.ZodTypeDef, string> {
  return z.string().regex(/^\d{6}$/, t("validation.code", { ns: "auth" }));
}

export function buildNewPasswordSchema(t: TFunction): z.ZodType<string, z.ZodTypeDef, string> {
  return z
    .string()
    .refine(
      (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
      t("validation.passwordTooShort", { ns: "auth", count: MIN_PASSWORD_LENGTH }),
    )
    .refine(
      (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
      t("validation.passwordTooLong", { ns: "auth", count: MAX_PASSWORD_LENGTH }),
    );
}
