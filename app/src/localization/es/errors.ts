import type { errors as source } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof source> = {
  api: {
    invalid_input: 'Algún dato no es válido. Revísalo y vuelve a intentarlo.',
    invalid_code: 'El código es incorrecto o ha caducado. Revísalo o pide uno nuevo.',
    invalid_photo: 'Ese archivo no es una foto que podamos usar. Elige otro.',
    wearer_name_mismatch: 'El nombre no coincide. Escríbelo tal como aparece.',
    unauthenticated: 'Se ha cerrado tu sesión. Vuelve a entrar para seguir recibiendo alertas.',
    invalid_credentials:
      'El correo o la contraseña son incorrectos. Prueba otra vez o cambia la contraseña.',
    wrong_password: 'La contraseña es incorrecta. Prueba otra vez.',
    owner_required:
      'Solo puede hacerlo la persona titular del dispositivo. Pídele que haga el cambio.',
    not_found: 'Esto ya no está disponible. Puede que se haya eliminado.',
    device_not_found: 'No encontramos ese dispositivo. Revisa el ID y el número de la SIM.',
    email_taken: 'Este correo ya tiene una cuenta. Inicia sesión.',
    device_already_claimed:
      'Este dispositivo pertenece a otra cuenta; pide una invitación a su titular.',
    already_member: 'Esta persona ya está entre los cuidadores.',
    alert_not_open: 'Esta alerta no está abierta, así que no hay nada que atender.',
    ownership_transfer_required:
      'Otras personas dependen de un dispositivo tuyo. Cede la titularidad o desvincúlalo primero.',
    push_token_missing:
      'Este teléfono aún no puede recibir alertas. Activa las notificaciones y prueba otra vez.',
    payload_too_large: 'El archivo es demasiado grande. Elige uno más pequeño.',
    rate_limited: 'Demasiados intentos. Espera un rato y prueba otra vez.',
    internal_error: 'Algo ha fallado por nuestra parte. Prueba de nuevo en un momento.',
    mail_failed: 'No se ha podido enviar el correo. Prueba de nuevo en un momento.',
    database_unavailable: 'Nearwell no responde ahora mismo. Prueba de nuevo en un momento.',
  },
  reconnectToSave: 'Conéctate para guardar',
  connectionRestored: 'Puede que no se haya completado. Ya tienes conexión: prueba otra vez.',
  checkConnection: 'Revisa tu conexión a internet y prueba otra vez.',
  insecure: 'Ha fallado la conexión segura',
  unexpected: 'Algo ha fallado. Prueba otra vez.',
  loadFailed: 'No se ha podido cargar',
  noAccess: {
    title: 'Ya no tienes acceso',
    message:
      'El dispositivo se ha desvinculado o su titular te ha quitado. No recibirás sus alertas. Para volver, pídele una invitación.',
    action: 'Volver a mis dispositivos',
  },
  recovery: {
    title: 'Algo ha fallado',
    keystore: 'Nearwell no ha podido leer tu sesión. Desbloquea el teléfono y prueba otra vez.',
    renderError: 'Nearwell no ha podido mostrar esta pantalla.',
    signInAgain: 'Volver a iniciar sesión',
  },
};
