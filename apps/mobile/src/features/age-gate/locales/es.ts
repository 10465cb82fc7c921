import type { en } from "./en";

export const es: typeof en = {
  question: {
    title: "¿Tiene 18 años o más?",
    message:
      "Milepost es para adultos. Se lo preguntamos una sola vez y su respuesta se queda en este teléfono.",
    yes: "Sí, tengo 18 años o más",
    no: "No, tengo menos de 18",
  },
  confirmMinor: {
    title: "¿Tiene menos de 18 años?",
    message: "No podrá usar Milepost en este teléfono.",
    confirm: "Tengo menos de 18",
    cancel: "Volver",
  },
  blocked: {
    title: "Milepost es solo para mayores de edad",
    message: "Podemos ayudarle por teléfono. Llámenos también si cree que es un error.",
  },
};
