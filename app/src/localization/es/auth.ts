import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  createAccount: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  reconnect: 'Conéctate para continuar',
  fields: {
    name: 'Tu nombre',
    email: 'Correo electrónico',
    phone: 'Teléfono (opcional)',
    phoneHint: 'Para que el colgante conteste tus llamadas por sí solo.',
    password: 'Contraseña',
    code: 'Código de 8 dígitos',
    newPassword: 'Nueva contraseña',
    passwordHint: 'Al menos {{minLength}} caracteres.',
  },
  welcome: {
    title: 'Saber dónde están y que están bien',
    message: 'Posición en directo y alertas de SOS y caídas para quienes les cuidan.',
    atHome: 'En Casa',
    signedOutTitle: 'Se ha cerrado tu sesión',
    signedOutMessage: 'Este teléfono ya no recibe alertas. Inicia sesión para recuperarlas.',
  },
  signInForm: {
    title: 'Hola de nuevo',
    message: 'Inicia sesión para ver cómo están.',
    forgotPassword: '¿Olvidaste la contraseña?',
  },
  signUpForm: {
    title: 'Empecemos por ti',
    message: 'Esta cuenta es tuya. Quien lleva el colgante no necesita una.',
    signInInstead: 'Entrar con este correo',
  },
  reset: {
    screenTitle: 'Cambiar contraseña',
    requestTitle: 'Te enviaremos un código',
    requestMessage: 'Escribe el correo de tu cuenta. Con el código podrás elegir otra contraseña.',
    sendCode: 'Enviar código',
    sentTitle: 'Revisa tu correo',
    sentMessage: 'Si {{email}} tiene cuenta, el código está en camino.',
    codeHint: '¿No llega? Mira en la carpeta de spam.',
    resend: 'Enviar otro código',
    resent: 'Código enviado. Usa el último correo.',
    submit: 'Guardar y entrar',
    done: 'Contraseña cambiada. Entra con ella.',
  },
};
