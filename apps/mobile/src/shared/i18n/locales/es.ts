import type { en } from "./en";

export const es: typeof en = {
  actions: {
    back: "Atrás",
    cancel: "Cancelar",
    close: "Cerrar",
    continue: "Continuar",
    delete: "Eliminar",
    done: "Listo",
    edit: "Editar",
    retry: "Reintentar",
    save: "Guardar",
  },
  errors: {
    offline: "No tiene conexión. Conéctese a internet e inténtelo de nuevo.",
    timeout: "La respuesta tardó demasiado. Revise su señal e inténtelo de nuevo.",
    unreachable: "No podemos conectar con Milepost ahora. Inténtelo de nuevo en un momento.",
    unexpected: "Algo falló de nuestro lado. Inténtelo de nuevo.",
  },
  fields: {
    dob: "Fecha de nacimiento",
    datePlaceholder: "MM/DD/AAAA",
  },
  validation: {
    required: "Complete este campo.",
    email: "Escriba un correo como nombre@example.com.",
    phone: "Escriba un teléfono de EE. UU. de 10 dígitos.",
    date: "Escriba la fecha como MM/DD/AAAA.",
  },
  programTypes: {
    interlock: "Bloqueo de encendido",
    mobile: "Prueba de aliento móvil",
    checkin: "Control presencial",
  },
  shortProgramTypes: { interlock: "Vehículo", mobile: "Móvil", checkin: "Presencial" },
  noAccount: {
    title: "Aún no tiene una cuenta",
    message: "Inscríbase en un programa o vincule la cuenta que ya tiene.",
    enroll: "Quiero ser cliente",
    resume: "Continuar la inscripción",
    link: "Ya tengo una cuenta",
    notLinkedTitle: "Esta cuenta no está en su app",
    notLinkedMessage: "El enlace que abrió es de una cuenta que no está vinculada a su acceso.",
    goHome: "Ir a Inicio",
  },
  accountStatuses: {
    enrolling: "En inscripción",
    pending_install: "Primera cita pendiente",
    active: "Activa",
    suspended: "Suspendida",
    closed: "Cerrada",
  },
  timeZones: {
    eastern: "hora del Este",
    central: "hora del Centro",
    mountain: "hora de la Montaña",
    arizona: "hora de Arizona",
    pacific: "hora del Pacífico",
    alaska: "hora de Alaska",
    hawaii: "hora de Hawái",
    atlantic: "hora del Atlántico",
  },
  tabs: {
    home: "Inicio",
    payments: "Pagos",
    visits: "Citas",
    documents: "Archivos",
    account: "Cuenta",
  },
  signOut: {
    title: "¿Cerrar sesión?",
    message: "Su información se borrará de este teléfono hasta que vuelva a iniciar sesión.",
    unsentMessage:
      "Tiene documentos, notas o borradores sin enviar. Si cierra sesión, se borrarán de este teléfono.",
    confirm: "Cerrar sesión",
    confirmUnsent: "Borrar y cerrar sesión",
  },
  notFound: {
    title: "No encontramos esa página",
    message: "Puede que el enlace ya no esté vigente.",
    action: "Ir al inicio",
  },
  crash: {
    title: "Algo salió mal",
    message: "Su cuenta está segura. Inténtelo de nuevo o llámenos si vuelve a ocurrir.",
  },
};
