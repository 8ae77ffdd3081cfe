import type { ValidationCode } from '@nearwell/shared';

export const validation = {
  required: 'Fill this in to continue.',
  text_invalid: 'Remove line breaks and hidden characters.',
  name_too_long: 'Use 60 characters or fewer.',
  zone_name_too_long: 'Use 40 characters or fewer.',
  notes_too_long: 'Use 500 characters or fewer.',
  email_invalid: 'Enter an email such as name@example.com.',
  password_too_short: 'Use at least 8 characters.',
  password_too_long: 'That password is too long. Use a shorter one.',
  phone_invalid: 'Enter the full number with its country code, such as +34 600 00 00 01.',
  phone_duplicate: 'This number is already on the list. Enter a different one.',
  phone_is_device:
    'That is the device’s own number. Enter the number of the person it should call.',
  imei_invalid: 'Enter all 15 digits of the device ID.',
  code_invalid: 'Enter the 8 digits from the email.',
  sos_contact_count: 'Keep between 1 and 3 SOS numbers.',
  zones_required: 'Choose at least one zone.',
  out_of_zone_minutes: 'Enter a whole number from 5 to 1,440.',
  inactivity_minutes: 'Enter a whole number from 15 to 1,440.',
  inactivity_exceeds_hours: 'This would never alert. Choose a time shorter than the active hours.',
  time_invalid: 'Enter a time such as 8:00.',
  active_hours_invalid: 'Choose different start and end times.',
} as const satisfies Record<ValidationCode, string>;
