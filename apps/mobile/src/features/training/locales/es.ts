import type { en } from "./en";

export const es: typeof en = {
  title: "Capacitación",
  intro: "Videos breves sobre qué esperar. Puede pausarlos y continuar donde se quedó.",
  empty: { title: "No hay videos para su programa", message: "Los nuevos aparecerán aquí." },
  summary: "Videos vistos: {{completedCount}} de {{videoCount}}",
  notStarted: "Sin empezar",
  completed: "Completado",
  watched: "{{percent}}% visto",
  play: "Reproducir",
  pause: "Pausar",
  resume: "Continuar desde {{time}}",
  transcript: "Transcripción",
  offline: "Sin conexión · conéctese para ver los videos",
  playbackFailed: "El video no se cargó. Revise su señal o lea la transcripción.",
};
