import {
  EMERGENCY_NOTES_MAX_LENGTH,
  IMEI_LENGTH,
  INACTIVITY_RANGE_MIN,
  NAME_MAX_LENGTH,
  ONE_TIME_CODE_LENGTH,
  OUT_OF_ZONE_RANGE_MIN,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  SOS_CONTACT_MAX_COUNT,
  ZONE_NAME_MAX_LENGTH,
} from '../limits';

/**
 * The schemas report a rule that a user can break by its code. The server expands the code to the
 * technical message below; the app translates it.
 */
export const VALIDATION_MESSAGES = {
  required: 'must not be empty',
  text_invalid: 'must not contain control characters or unpaired surrogates',
  name_too_long: `must have at most ${NAME_MAX_LENGTH} characters`,
  zone_name_too_long: `must have at most ${ZONE_NAME_MAX_LENGTH} characters`,
  notes_too_long: `must have at most ${EMERGENCY_NOTES_MAX_LENGTH} characters`,
  email_invalid: 'must be an email address',
  password_too_short: `must have at least ${PASSWORD_MIN_LENGTH} characters`,
  password_too_long: `must have at most ${PASSWORD_MAX_BYTES} bytes in UTF-8`,
  phone_invalid: 'must be a phone number with its country code, such as +34600000001',
  phone_duplicate: 'must not repeat a phone number in the list',
  phone_is_device: "must not be the pendant's own SIM number",
  imei_invalid: `must have exactly ${IMEI_LENGTH} digits`,
  code_invalid: `must have exactly ${ONE_TIME_CODE_LENGTH} digits`,
  sos_contact_count: `must have 1 to ${SOS_CONTACT_MAX_COUNT} contacts`,
  zones_required: 'must name at least one zone',
  out_of_zone_minutes: `must be an integer from ${OUT_OF_ZONE_RANGE_MIN.min} to ${OUT_OF_ZONE_RANGE_MIN.max}`,
  inactivity_minutes: `must be an integer from ${INACTIVITY_RANGE_MIN.min} to ${INACTIVITY_RANGE_MIN.max}`,
  inactivity_exceeds_hours: 'must be less than the minutes from activeFrom to activeTo',
  time_invalid: 'must be a time of day as HH:mm',
  active_hours_invalid: 'activeFrom and activeTo must both be null, or two different times',
} as const;

export type ValidationCode = keyof typeof VALIDATION_MESSAGES;

export function isValidationCode(text: string): text is ValidationCode {
  return Object.keys(VALIDATION_MESSAGES).includes(text);
}

/** Returns the zod options that report a failed check as `code`. */
export function reportAs(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}
