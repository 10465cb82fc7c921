import type { en } from "./en";

export const es: typeof en = {
  title: "Privacidad y seguridad",
  security: "Seguridad",
  yourData: "Sus datos",
  needsConnection: "Sin conexión. Conéctese para hacerlo.",
  lock: {
    title: "Bloqueo de la app",
    subtitle: "Pedir su rostro, huella o código para abrir Milepost",
    unavailable:
      "Primero cree un código en la configuración de su teléfono y luego active el bloqueo.",
    prompt: "Abrir Milepost",
    confirmPrompt: "Confirme que es usted",
    locked: "La app está bloqueada",
    description: "Use su rostro, su huella o el código de su teléfono para abrirla.",
    unlock: "Abrir Milepost",
  },
  switcher: {
    title: "Vista previa oculta",
    subtitle: "Sus pantallas no se ven en las apps recientes",
    status: "Activa",
  },
  devices: {
    title: "Sesiones abiertas",
    subtitle: "Vea dónde inició sesión",
    current: "Actual",
    unnamed: "Dispositivo sin nombre",
    signedInOn: "Inicio: {{date}}",
    lastUsedOn: "Último uso: {{date}}",
    advice: "¿No reconoce un dispositivo? Cierre su sesión y cambie su contraseña.",
    changePassword: "Cambiar contraseña",
    onlyDevice: "No tiene otra sesión abierta.",
    signOutOthers: "Cerrar las demás sesiones",
    confirmOne: "¿Cerrar la sesión en {{name}}?",
    confirmOthers: "¿Cerrar las demás sesiones?",
    confirmMessage: "Allí dejarán de llegar notificaciones y tendrá que volver a iniciar sesión.",
    signedOut: "Sesión cerrada",
  },
  export: {
    title: "Descargar mis datos",
    subtitle: "Un archivo ZIP con sus registros y documentos",
  },
  record: {
    title: "Constancia",
    heading: "Su comprobante, en un PDF",
    description:
      "Lo que pagó, las citas a las que asistió y los documentos que envió, para un tribunal, su oficial de libertad condicional o su abogado.",
    period: "Período",
    periods: {
      all: "Todo",
      last30Days: "Últimos 30 días",
      last90Days: "Últimos 90 días",
      custom: "Elegir fechas",
    },
    startsOn: "Desde",
    endsOn: "Hasta",
    language: "Idioma del PDF",
    includeNotes: "Incluir mis notas",
    includeNotesHint: "Con las respuestas del personal",
    disclaimer:
      "No es un informe de cumplimiento de pruebas de aliento. No contiene resultados de pruebas.",
    share: "Compartir o guardar PDF",
  },
  deletion: {
    title: "Eliminar mi cuenta",
    intro: "Tiene 30 días para cambiar de opinión.",
    saveRecord: {
      title: "Guarde antes su constancia",
      detail: "Un tribunal o su abogado podrían pedírsela.",
    },
    now: "De inmediato",
    signOut: {
      title: "Se cierran todas las sesiones",
      detail: "Se borran las notas y los borradores sin enviar de este teléfono.",
    },
    billing: {
      title: "Se detiene el pago automático",
      detail: "Se quitan sus tarjetas. Lo que deba sigue pendiente.",
    },
    later: "El {{date}}",
    erasure: {
      title: "Se borran sus datos",
      detail: "Acceso, perfil, mensajes, notas y documentos, salvo lo que debemos conservar.",
    },
    kept: "Lo que debemos conservar",
    account: "Cuenta {{number}}",
    reasons: {
      supervision:
        "Está bajo supervisión, así que la ley nos exige conservar sus datos, citas, formularios, notas y documentos hasta que se cierre. Aún debe cumplir con sus citas y pagos.",
      unsettled_balance:
        "Tiene saldo pendiente o a favor. Conservamos sus registros hasta que se liquide.",
    },
    payments: {
      title: "Cargos y pagos",
      detail:
        "La ley fiscal los exige. Su nombre se quita cuando la cuenta está cerrada y liquidada.",
    },
    request: "Solicitar la eliminación",
    confirmTitle: "¿Eliminar su cuenta?",
    confirmMessage:
      "Su sesión se cerrará ahora. Se detiene el pago automático y se quitan sus tarjetas.",
    confirm: "Eliminar y cerrar sesión",
    requested: "Solicitud recibida. Borraremos sus datos el {{date}}.",
    pendingTitle: "Eliminación solicitada",
    pendingMessage: "La solicitó el {{date}}. Retire la solicitud para conservar sus datos.",
  },
  notice: {
    title: "Aviso de privacidad",
    collection: {
      title: "Qué recopilamos",
      body: "Su nombre, fecha de nacimiento, datos de contacto, dirección y números de licencia y de caso; sus citas, pagos, formularios, documentos y notas; y los dispositivos en los que inicia sesión. Los números de tarjeta van directo a nuestro procesador de pagos. Solo guardamos la marca, los últimos cuatro dígitos y el vencimiento.",
    },
    use: {
      title: "Cómo lo usamos",
      body: "Para administrar su programa: programar citas, recibir pagos, revisar documentos y enviarle avisos. La app no tiene anuncios ni rastreo.",
    },
    sharing: {
      title: "Quién lo ve",
      body: "Nuestro personal; las empresas que procesan nuestros pagos, entregan nuestros mensajes y emiten los códigos de desbloqueo; y el tribunal o la agencia que supervisa su programa, cuando la ley lo exige. No vendemos sus datos.",
    },
    phone: {
      title: "Qué se queda en su teléfono",
      body: "Nunca recibimos su ubicación ni el ajuste de edad de su teléfono. Lo que la app guarda para usarse sin conexión está cifrado y se borra al cerrar la sesión. Todo lo que envía viaja cifrado.",
    },
    retention: {
      title: "Cuánto tiempo lo conservamos",
      body: "Hasta 30 días después de que nos pida eliminarlo. Los registros de una cuenta bajo supervisión o con saldo se conservan hasta que esté cerrada y liquidada. Después solo conservamos sus cargos y pagos, sin su nombre.",
    },
    choices: {
      title: "Sus opciones",
      body: "En la pestaña Cuenta puede corregir sus datos, elegir cómo nos comunicamos con usted, descargar sus datos o pedir que los eliminemos. Responda ALTO a cualquier texto para dejar de recibir textos y llamadas.",
    },
  },
};
