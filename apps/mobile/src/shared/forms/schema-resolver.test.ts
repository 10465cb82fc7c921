import { z } from "zod/v3";

import { createSchemaResolver } from "./schema-resolver";

function resolveValues(schema: z.ZodTypeAny, values: object) {
  return createSchemaResolver(schema)(values, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });
}

test("valid values come back as the schema's output", () => {
  const schema = z.object({ name: z.string().trim() });

  expect(resolveValues(schema, { name: " Jo " })).toEqual({ values: { name: "Jo" }, errors: {} });
});

test("a field with two issues reports the first", () => {
  const schema = z.object({ zip: z.string().min(1, "Required").length(5, "Five digits") });

  expect(resolveValues(schema, { zip: "" })).toMatchObject({
    errors: { zip: { message: "Required" } },
  });
});

test("the error of a nested field is nested", () => {
  const schema = z.object({ answers: z.object({ name: z.string().min(1, "Required") }) });

  expect(resolveValues(schema, { answers: { name: "" } })).toMatchObject({
    errors: { answers: { name: { message: "Required" } } },
  });
});

test("an issue of the whole form is the root error", () => {
  const schema = z.object({}).refine(() => false, "Refused");

  expect(resolveValues(schema, {})).toMatchObject({ errors: { root: { message: "Refused" } } });
});
