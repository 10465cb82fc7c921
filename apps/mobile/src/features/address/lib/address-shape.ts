import type { TFunction } from "i18next";
import { z } from "zod/v3";

export interface AddressValues {
  addressLine: string;
  postcode: string;
  city: string;
  region: string;
}

/** Spread into a form's schema. The server checks the ZIP code and the state. */
export function buildAddressShape(t: TFunction): Record<keyof AddressValues, z.ZodString> {
  const requiredText = z.string().trim().min(1, t("validation.required"));
  return {
    addressLine: requiredText,
    postcode: requiredText,
    city: requiredText,
    region: requiredText,
  };
}
