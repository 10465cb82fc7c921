import type { en } from "./en";

export const es: typeof en = {
  title: "Buzón",
  unreadLabel: "Buzón, {{unreadCount}} sin leer",
  unreadCount_one: "{{count}} sin leer",
  unreadCount_other: "{{count}} sin leer",
  markAllRead: "Marcar como leídos",
  today: "Hoy, {{time}}",
  empty: {
    title: "Está al día",
    message: "Aquí verá recibos, recordatorios de citas y alertas.",
    action: "Elegir cómo le avisamos",
  },
  kinds: {
    account: "Notificación",
    service_alert: "Aviso de servicio",
    emergency_alert: "Alerta de emergencia",
  },
  openLink: { billing: "Ver detalles", appointments: "Ver citas", account: "Ver detalles" },
  alert: {
    activeUntil: "Vigente hasta: {{time}}",
    ended: "Finalizó",
  },
  push: {
    undetermined: {
      title: "No se pierda un recordatorio",
      message: "Reciba respuestas, vencimientos y alertas de emergencia en este teléfono.",
      action: "Activar notificaciones",
    },
    denied: {
      title: "Este teléfono no muestra notificaciones",
      message: "Todo sigue llegando a su buzón.",
      action: "Abrir Configuración",
    },
    channels: { default: "Novedades de la cuenta", emergency: "Alertas de emergencia" },
  },
  preferences: {
    title: "Preferencias",
    intro: "Elija cómo le avisamos. Todo llega también a su buzón.",
    offline: "Conéctese para hacer cambios",
    emergency: {
      title: "Emergencias",
      subtitle: "Por notificación y en Inicio",
      alwaysOn: "Siempre",
    },
    categories: {
      billing: { title: "Pagos", description: "Recibos, vencimientos y pago automático" },
      appointments: { title: "Citas", description: "Confirmaciones, cambios y fechas de servicio" },
      account: { title: "Cuenta", description: "Documentos, respuestas y avisos de servicio" },
    },
    channels: { push: "Notificación", email: "Correo", sms: "Mensaje de texto", voice: "Llamada" },
    switchLabel: "{{category}}: {{channel}}",
    missingPhone: "Agregue un teléfono para recibir mensajes de texto y llamadas.",
    missingEmail: "Agregue un correo electrónico para recibir correos.",
    openProfile: "Ir al Perfil",
    consent: {
      sms: {
        title: "¿Recibir mensajes de texto?",
        message:
          "Acepta recibir mensajes de texto automáticos de Milepost en el {{phone}} sobre su cuenta. La frecuencia varía y pueden aplicarse tarifas de mensajes y datos. Es opcional. Responda ALTO cuando quiera.",
      },
      voice: {
        title: "¿Recibir llamadas?",
        message:
          "Acepta recibir llamadas automáticas pregrabadas de Milepost en el {{phone}} sobre su cuenta. Es opcional. Desactívelas aquí o envíe ALTO cuando quiera.",
      },
      confirm: "Acepto",
    },
    footnote:
      "La pantalla bloqueada, los textos y las llamadas nunca nombran su programa. Responda ALTO a cualquier texto para no recibir más textos ni llamadas. Salvo los recordatorios de citas, solo llamamos de 9 a.m. a 8 p.m. Siempre enviamos los códigos de acceso, los avisos de seguridad, de pago automático y de bloqueo, y los cambios que hagamos a una cita.",
  },
};
