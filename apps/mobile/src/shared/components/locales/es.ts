import type { en } from "./en";

export const es: typeof en = {
  loading: "Cargando",
  loadMore: "No se pudo cargar más. Reintentar",
  progress: "Progreso",
  unread: "Sin leer",
  showPassword: "Mostrar contraseña",
  hidePassword: "Ocultar contraseña",
  errorTitle: "No pudimos cargar esto",
  offlineTitle: "Sin conexión",
  offline: "Sin conexión",
  offlineSince: "Sin conexión · actualizado: {{time}}",
  callForHelp: "Ayuda: {{phone}}",
};
