import type { Locale } from '@nearwell/shared';

import type { Email } from '../services/mailer';

type EmailContent = Omit<Email, 'to'>;

/**
 * A code precedes all user-supplied text, so that a name cannot pose as the code in a preview or an
 * autofill suggestion. Subjects contain no user-supplied text.
 */
interface EmailTexts {
  formatInvite: (values: {
    code: string;
    inviterName: string;
    wearerName: string;
    lifetimeDays: number;
  }) => EmailContent;
  formatReset: (values: { code: string; lifetimeMin: number }) => EmailContent;
  formatResetWithoutAccount: () => EmailContent;
}

export const EMAIL_TEXTS: Record<Locale, EmailTexts> = {
  en: {
    formatInvite: ({ code, inviterName, wearerName, lifetimeDays }) => ({
      subject: 'Your invitation to Nearwell',
      text: joinParagraphs(
        `Your Nearwell invite code is ${code}`,
        `${inviterName} has invited you to help look after ${wearerName}.`,
        'Open the Nearwell app, sign in or create an account with this email address, and enter the code.',
        `The code works once and expires in ${lifetimeDays} days. If you were not expecting it, you can ignore this email.`,
      ),
    }),
    formatReset: ({ code, lifetimeMin }) => ({
      subject: 'Reset your Nearwell password',
      text: joinParagraphs(
        `Your Nearwell reset code is ${code}`,
        `Enter it in the app within ${lifetimeMin} minutes to choose a new password. You will be signed out on all your phones, so sign in again on each one to keep receiving alerts.`,
        'If you did not ask for this code, you can ignore this email. Your password has not changed.',
      ),
    }),
    formatResetWithoutAccount: () => ({
      subject: 'No Nearwell account uses this address',
      text: joinParagraphs(
        'Someone asked to reset a Nearwell password for this email address, but no account uses it.',
        'If that was you, try another address that you may have signed up with. If not, you can ignore this email.',
      ),
    }),
  },
  es: {
    formatInvite: ({ code, inviterName, wearerName, lifetimeDays }) => ({
      subject: 'Tu invitación a Nearwell',
      text: joinParagraphs(
        `Tu código de invitación de Nearwell es ${code}`,
        `${inviterName} te ha invitado a ayudar a cuidar de ${wearerName}.`,
        'Abre la aplicación Nearwell, inicia sesión o crea una cuenta con esta dirección de correo e introduce el código.',
        `El código sirve una sola vez y caduca en ${lifetimeDays} días. Si no lo esperabas, puedes ignorar este correo.`,
      ),
    }),
    formatReset: ({ code, lifetimeMin }) => ({
      subject: 'Restablece tu contraseña de Nearwell',
      text: joinParagraphs(
        `Tu código para restablecer la contraseña de Nearwell es ${code}`,
        `Introdúcelo en la aplicación en los próximos ${lifetimeMin} minutos para elegir una contraseña nueva. Se cerrará la sesión en todos tus teléfonos: vuelve a iniciarla en cada uno para seguir recibiendo alertas.`,
        'Si no has pedido este código, puedes ignorar este correo. Tu contraseña no ha cambiado.',
      ),
    }),
    formatResetWithoutAccount: () => ({
      subject: 'Ninguna cuenta de Nearwell usa esta dirección',
      text: joinParagraphs(
        'Alguien ha pedido restablecer la contraseña de Nearwell de esta dirección de correo, pero ninguna cuenta la usa.',
        'Si has sido tú, prueba con otra dirección con la que hayas podido registrarte. Si no, puedes ignorar este correo.',
      ),
    }),
  },
};

function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.join('\n\n');
}
