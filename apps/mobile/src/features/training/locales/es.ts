import type { en } from "./en";

export const es: typeof en = {
  title: "Capacitación",
  intro: "Videos breves sobre qué esperar. Puede parar y continuar donde se quedó.",
  empty: { title: "No hay videos para su programa", message: "Los nuevos aparecerán aquí." },
  completed: "Completado",
  watched: "{{percent}} % visto",
  play: "Reproducir",
  pause: "Pausar",
  resume: "Continuar en {{time}}",
  transcript: "Transcripción",
  offline: "Sin conexión · conéctese para ver los videos",
  playbackFailed: "El video no se cargó. Revise su señal.",
};
