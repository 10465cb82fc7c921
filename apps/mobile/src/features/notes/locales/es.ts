import type { en } from "./en";

export const es: typeof en = {
  title: "Notas",
  offline: "Sin conexión · se enviarán al conectarse",
  staff: "Personal",
  queued: "En espera",
  sending: "Enviando",
  notSent: "No se envió",
  empty: {
    title: "Aún no hay notas",
    message: "Avísenos de una reparación, un viaje o cualquier otra cosa. Le respondemos aquí.",
  },
  composer: {
    label: "Escriba una nota",
    send: "Enviar",
    length: "{{length}} de {{maxLength}} caracteres",
    tooLong_one: "Quite {{count}} carácter para enviar.",
    tooLong_other: "Quite {{count}} caracteres para enviar.",
  },
  discard: {
    title: "¿Eliminar esta nota?",
    message: "Nunca se envió, así que el personal no la verá.",
  },
};
