import { type FieldErrors, type FieldValues, get, type Resolver, set } from "react-hook-form";
import type { ZodType, ZodTypeDef } from "zod/v3";

/**
 * Validates a form with `schema` and reports each field's first issue. Metro resolves
 * `@hookform/resolvers` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createSchemaResolver<Values extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      const name = path.join(".") || "root";
      if (!get(errors, name)) set(errors, name, { type: code, message });
    }
    return { values: {}, errors };
  };
}
