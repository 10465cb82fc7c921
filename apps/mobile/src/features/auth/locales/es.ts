import type { en } from "./en";

export const es: typeof en = {
  welcome: {
    tagline: "Pague, programe citas y mantenga su programa al día, todo desde su teléfono.",
    becomeClient: "Quiero ser cliente",
    signIn: "Iniciar sesión",
    findCenter: "Buscar un centro de servicio",
    otherLanguage: "English",
    sessionExpired:
      "Su sesión terminó. Vuelva a iniciarla para continuar. Lo que no envió sigue guardado.",
  },
  fields: {
    email: "Correo electrónico",
    password: "Contraseña",
    newPassword: "Contraseña nueva",
    phone: "Número de celular",
    code: "Código de 6 dígitos",
  },
  validation: {
    password: "Escriba su contraseña.",
    passwordTooShort: "Use al menos {{count}} caracteres.",
    passwordTooLong: "Use como máximo {{count}} caracteres.",
    code: "Escriba los 6 dígitos.",
  },
  passwordHint: {
    empty: "Al menos {{count}} caracteres. Pruebe con varias palabras sin relación.",
    remaining_one: "Falta {{count}} carácter.",
    remaining_other: "Faltan {{count}} caracteres.",
    met: "Ya tiene suficientes caracteres.",
  },
  signIn: {
    title: "Hola de nuevo",
    description: "Entre con su correo y su contraseña.",
    submit: "Iniciar sesión",
    forgotPassword: "¿Olvidó su contraseña?",
    useTextCode: "Recibir un código por texto",
    firstTime: "¿Ya es cliente y nunca ha usado la app?",
    setUp: "Crear mi acceso a la app",
  },
  textSignIn: {
    title: "Entre con un código",
    description:
      "Le enviaremos un código de 6 dígitos por mensaje de texto. No necesita contraseña.",
  },
  signUp: {
    title: "Empecemos",
    phoneDescription: "Escriba su número de celular y le enviaremos un código para confirmarlo.",
    emailDescription: "Escriba su correo y le enviaremos un código para confirmarlo.",
    useEmail: "Usar mi correo",
    usePhone: "Usar mi celular",
  },
  resetPassword: {
    title: "Restablezca su contraseña",
    description: "Le enviaremos un código por correo y luego podrá elegir otra contraseña.",
    submit: "Guardar y entrar",
  },
  requestCode: {
    phone: "Enviar código por texto",
    email: "Enviar código por correo",
    phoneHint: "Solo números de EE. UU. Pueden aplicarse cargos por mensajes y datos.",
  },
  code: {
    title: "Escriba su código",
    description: "Lo enviamos a {{destination}}. Es válido por 10 minutos.",
    submit: "Confirmar código",
    resend: "Enviar otro código",
    resendIn: "Enviar otro código en {{seconds}} s",
    resent: "Le enviamos otro código.",
  },
  newUser: {
    title: "¿Ha iniciado sesión antes de otra forma?",
    description:
      "No tenemos registro de {{destination}}. Si ya usó Milepost con otro correo o número, entre con ese para ver su cuenta.",
    create: "No, es mi primera vez",
    signInAnotherWay: "Sí, entrar de otra forma",
  },
  createPassword: {
    title: "Elija una contraseña",
    description: "La usará con {{destination}} para iniciar sesión.",
    submit: "Crear mi acceso",
  },
  dob: {
    title: "Confirme que es usted",
    description: "Hace tiempo que no entra. Escriba la fecha de nacimiento que tenemos registrada.",
  },
  deletion: {
    title: "¿Desea conservar sus datos?",
    message:
      "El {{date}} nos pidió eliminar sus datos. Puede retirar la solicitud y seguir usando Milepost.",
    withdraw: "Retirar la solicitud",
    keep: "Seguir con la eliminación",
    failed: "Su solicitud sigue en pie. {{reason}}",
    withdrawn: "Retiramos su solicitud de eliminación.",
  },
};
