import type { en } from "./en";

export const es: typeof en = {
  title: "Formularios",
  formTitle: "Formulario",
  noneRequired: "Su programa no tiene formularios por completar.",
  questionCount_one: "{{count}} pregunta",
  questionCount_other: "{{count}} preguntas",
  optionalForm: "Opcional",
  draftSaved: "Sus respuestas están guardadas",
  submittedOn: "Enviado el {{date}}",
  status: { draft: "Borrador", submitted: "Listo" },
  optionalLabel: "{{label}} (opcional)",
  signatureHint: "Escriba su nombre completo. Vale como su firma.",
  submit: "Enviar",
  signAndSubmit: "Firmar y enviar",
  submitted: "Formulario enviado",
  changed: "Este formulario acaba de cambiar. Léalo de nuevo.",
  offline: "Sin conexión · sus respuestas están guardadas. Conéctese para enviarlas.",
  record: "Envió la versión {{version}} de este formulario el {{time}}.",
  answers: { yes: "Sí", no: "No", none: "Sin respuesta" },
  validation: {
    summary: "Revise las respuestas marcadas.",
    checkbox: "Marque esta casilla para continuar.",
    choice: "Elija una de las opciones.",
    number: "Escriba un número.",
    signature: "Escriba su nombre completo.",
  },
  notFound: {
    title: "Este formulario ya no es necesario",
    message: "Regrese para ver sus formularios actuales.",
  },
};
