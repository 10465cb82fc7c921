import type { TFunction } from "i18next";
import { z } from "zod/v3";

import type { FieldType, FormField, FormRead } from "@/shared/api/generated";
import { formatPhone, parsePhone } from "@/shared/lib/phone";
import { formatTypedDate, parseTypedDate } from "@/shared/lib/plain-date";

export type Answers = FormRead["answers"];
export interface FormValues {
  answers: Answers;
}

type Translate = TFunction<["forms", "common"]>;

const NUMBER_PATTERN = /^-?((\d{1,3}(,\d{3})+|\d+)(\.\d+)?|\.\d+)$/;

/** Each parser returns the text to send, or null if the text is not of its type. */
const TEXT_RULES = {
  number: {
    parse: (text) => (NUMBER_PATTERN.test(text) ? text : null),
    error: "validation.number",
  },
  date: { parse: parseTypedDate, error: "common:validation.date" },
  phone: { parse: parsePhone, error: "common:validation.phone" },
  signature: {
    parse: (text) => (/\p{L}/u.test(text) ? text : null),
    error: "validation.signature",
  },
} as const satisfies Partial<
  Record<FieldType, { parse: (text: string) => string | null; error: string }>
>;

/** Returns a saved answer as its input shows it. */
export function toInputValue(field: FormField, answer: Answers[string] = ""): Answers[string] {
  if (field.type === "checkbox") return answer === true;
  const text = typeof answer === "string" ? answer : "";
  if (field.type === "choice") return field.options.some(({ value }) => value === text) ? text : "";
  if (field.type === "date") return formatTypedDate(text);
  return field.type === "phone" ? formatPhone(text) : text;
}

export function toInputValues({ fields, answers }: FormRead): Answers {
  return Object.fromEntries(
    fields.map((field) => [field.key, toInputValue(field, answers[field.key])]),
  );
}

function buildAnswerSchema({ type, required }: FormField, t: Translate) {
  if (type === "checkbox") {
    return z.boolean().refine((isChecked) => isChecked || !required, t("validation.checkbox"));
  }
  const emptyMessage = t(type === "choice" ? "validation.choice" : "common:validation.required");
  const schema = z
    .string()
    .trim()
    .min(required ? 1 : 0, emptyMessage);
  if (type === "choice" || type === "text" || type === "long_text") return schema;

  const { parse, error } = TEXT_RULES[type];
  return schema.transform((text) => text && parse(text)).pipe(z.string({ message: t(error) }));
}

/** `pattern` is left to the server: a backtracking engine could freeze the app on one. */
export function buildFormSchema(
  fields: FormField[],
  t: Translate,
): z.ZodType<FormValues, z.ZodTypeDef, FormValues> {
  const shape = Object.fromEntries(fields.map((field) => [field.key, buildAnswerSchema(field, t)]));
  return z.object({ answers: z.object(shape) });
}
