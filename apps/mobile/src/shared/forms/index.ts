export { DateField } from "./date-field";
export { buildDobSchema, DobField } from "./dob-field";
export { FormError, SubmitButton } from "./form-parts";
export { FormScreen } from "./form-screen";
export { createSchemaResolver } from "./schema-resolver";
export type { FormFieldProps, SubmitResult } from "./types";
export { useRequestForm } from "./use-request-form";
