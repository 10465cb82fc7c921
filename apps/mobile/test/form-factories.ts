import type { FormField, FormRead } from "@/shared/api/generated";

export function buildField(key: string, type: FormField["type"], label: string): FormField {
  const options = type === "choice" ? [{ value: "button", label: "Push button" }] : [];
  return { key, type, label, options, hint: null, required: true, pattern: null, maxLength: 200 };
}

export function buildForm(overrides: Partial<FormRead> = {}): FormRead {
  return {
    id: "form-1",
    seriesId: "series-1",
    version: 1,
    title: "Program agreement",
    body: null,
    isRequired: true,
    fields: [buildField("signature", "signature", "Signature")],
    answers: {},
    status: null,
    submittedAt: null,
    isEditable: true,
    ...overrides,
  };
}
