import type { validation as source } from '../en/validation';
import type { Translation } from '../translation';

export const validation: Translation<typeof source> = {
  required: 'Rellena este campo para continuar.',
  text_invalid: 'Quita los saltos de línea y los caracteres ocultos.',
  name_too_long: 'Usa 60 caracteres como máximo.',
  zone_name_too_long: 'Usa 40 caracteres como máximo.',
  notes_too_long: 'Usa 500 caracteres como máximo.',
  email_invalid: 'Escribe un correo como nombre@ejemplo.com.',
  password_too_short: 'Usa al menos 8 caracteres.',
  password_too_long: 'La contraseña es demasiado larga. Usa una más corta.',
  phone_invalid: 'Escribe el número completo con su prefijo, como +34 600 00 00 01.',
  phone_duplicate: 'Este número ya está en la lista. Escribe otro.',
  phone_is_device:
    'Ese es el número del propio dispositivo. Escribe el de la persona a la que debe llamar.',
  imei_invalid: 'Escribe los 15 dígitos del ID del dispositivo.',
  code_invalid: 'Escribe los 8 dígitos del correo.',
  sos_contact_count: 'Debe haber entre 1 y 3 números SOS.',
  zones_required: 'Elige al menos una zona.',
  out_of_zone_minutes: 'Escribe un número entero entre 5 y 1440.',
  inactivity_minutes: 'Escribe un número entero entre 15 y 1440.',
  inactivity_exceeds_hours:
    'Así no avisaría nunca. Elige un tiempo más corto que el horario activo.',
  time_invalid: 'Escribe una hora como 8:00.',
  active_hours_invalid: 'Elige horas distintas de inicio y fin.',
};
