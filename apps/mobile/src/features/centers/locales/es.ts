import type { en } from "./en";

export const es: typeof en = {
  title: "Centros de servicio",
  showMore: "Mostrar más centros",
  bookAt: "Programar cita en {{center}}",
  origin: {
    label: "Código postal",
    useDevice: "Usar mi ubicación",
    prompt: "Escriba un código postal para ver los centros más cercanos.",
    locating: "Buscando su ubicación…",
    nearDevice: "Los más cercanos a su ubicación",
    nearPlace: "Los más cercanos a {{place}}",
    permissionDenied:
      "Milepost no tiene acceso a su ubicación. Escriba un código postal o permita el acceso en la configuración del teléfono.",
    positionUnavailable: "No pudimos encontrar su ubicación. Escriba un código postal.",
    unknownZipCode: "No reconocemos ese código postal. Revíselo o pruebe uno cercano.",
    zipCodesUnavailable: "No pudimos buscar ese código postal. Escríbalo de nuevo.",
  },
  card: {
    title: "{{number}} · {{name}}",
    distance: "{{miles}} mi",
    openSlots_one: "{{count}} horario libre",
    openSlots_other: "{{count}} horarios libres",
    noOpenSlots: "Sin horarios libres. Llame.",
    earliest: "Próximo: {{time}}",
    call: "Llamar",
    directions: "Cómo llegar",
  },
  services: { install: "Instalación", calibrate: "Calibración", remove: "Retiro" },
  hours: {
    title: "Horario ({{timeZone}})",
    openUntil: "Abierto · Cierre: {{time}}",
    opensToday: "Cerrado · Abre hoy, {{time}}",
    opensTomorrow: "Cerrado · Abre mañana, {{time}}",
    opensOn: "Cerrado · Abre el {{date}}, {{time}}",
    closed: "Cerrado",
  },
  weekdays: { mon: "Lun", tue: "Mar", wed: "Mié", thu: "Jue", fri: "Vie", sat: "Sáb", sun: "Dom" },
  map: {
    label: "Mapa de centros de servicio",
    pin: "Marcador {{number}}, {{name}}",
    cluster: "{{count}} centros aquí. Acercar.",
    clusterCount: "×{{count}}",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
    attribution: "© OpenStreetMap · GeoNames",
    unavailable: "El mapa no cargó. Use la lista.",
  },
  empty: {
    title: "No hay centros para mostrar",
    message: "Llámenos y le buscaremos un lugar para su cita.",
  },
  credits: {
    title: "Datos del mapa y códigos postales",
    openStreetMap:
      "Carreteras y agua: © colaboradores de OpenStreetMap, con la licencia Open Database License (openstreetmap.org/copyright).",
    geoNames:
      "Nombres de lugares y códigos postales: adaptados de GeoNames (geonames.org), con la licencia CC BY 4.0.",
    publicDomain:
      "Fronteras y otros códigos postales: Oficina del Censo de EE. UU. y Natural Earth, de dominio público.",
  },
};
