import type { call as source } from '../en/call';
import type { Translation } from '../translation';

export const call: Translation<typeof source> = {
  callDevice: 'Llamar al dispositivo',
  callAnyway: 'Llamar igualmente',
  notAllowed: 'Tu número no está en la lista de respuesta automática.',
  mustAnswer: 'El dispositivo sonará y {{name}} tendrá que contestar.',
  noPhone: 'Tu perfil aún no tiene número de teléfono.',
  askOwner: 'La persona titular puede permitir tu número en Ajustes.',
  addPhone: 'Añadir mi teléfono',
  allowPhone: 'Permitir mi número',
  dialFailed: 'No se ha podido iniciar la llamada',
  dialElsewhere: 'Llama al {{phone}} desde un teléfono.',
};
