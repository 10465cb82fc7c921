import type { TFunction } from "i18next";
import { z } from "zod/v3";

import { buildPhoneSchema } from "@/features/auth";
import { buildAddressShape } from "@/features/address";
import type { SavedDetails } from "@/shared/api/generated";
import { buildDobSchema } from "@/shared/forms";
import { formatTypedDate } from "@/shared/lib/plain-date";

/** The form as typed, which is kept on the phone until the server has it. */
export const typedDetailsSchema = z.object({
  legalName: z.string(),
  dob: z.string(),
  addressLine: z.string(),
  postcode: z.string(),
  city: z.string(),
  region: z.string(),
  licenceNumber: z.string(),
  caseNumber: z.string(),
  phone: z.string(),
});

export type DetailsValues = z.infer<typeof typedDetailsSchema>;

export function buildDetailsSchema(
  t: TFunction,
): z.ZodType<DetailsValues, z.ZodTypeDef, DetailsValues> {
  return z.object({
    legalName: z
      .string()
      .trim()
      .min(1, t("details.legalNameError", { ns: "enrollment" })),
    dob: buildDobSchema(t),
    ...buildAddressShape(t),
    licenceNumber: z
      .string()
      .trim()
      .min(1, t("details.licenceNumberError", { ns: "enrollment" })),
    caseNumber: z.string(),
    phone: buildPhoneSchema(t),
  });
}

export function toDetailsValues(details: SavedDetails | null): Omit<DetailsValues, "phone"> {
  return {
    legalName: details?.legalName ?? "",
    dob: formatTypedDate(details?.dob ?? ""),
    addressLine: details?.addressLine ?? "",
    postcode: details?.postcode ?? "",
    city: details?.city ?? "",
    region: details?.region ?? "",
    licenceNumber: details?.licenceNumber ?? "",
    caseNumber: details?.caseNumber ?? "",
  };
}
