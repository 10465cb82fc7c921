import type { en } from "./en";

export const es: typeof en = {
  street: "Dirección",
  zipCode: "Código postal",
  city: "Ciudad",
  state: "Estado",
};
