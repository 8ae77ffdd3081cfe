import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { PhoneNumber } from 'libphonenumber-js';

const E164_PATTERN = /^\+\d{7,15}$/;

/**
 * Returns `text` in E.164, or null when it is not a possible phone number. A number in national
 * format needs `region`, an ISO 3166-1 alpha-2 code.
 */
export function normalizePhone(text: string, region?: string): string | null {
  const phoneNumber = parsePhone(text, region);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Like `normalizePhone`, but accepts any E.164 length: M2M SIM numbers are longer than usual. */
export function normalizeSimNumber(text: string, region?: string): string | null {
  const phoneNumber = parsePhone(text, region);
  return phoneNumber && E164_PATTERN.test(phoneNumber.number) ? phoneNumber.number : null;
}

/** Stricter than `normalizePhone`. Numbering plans change, so false is no reason to refuse `phone`. */
export function matchesNumberingPlan(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.isValid() ?? false;
}

/** Returns an E.164 number grouped for reading, such as "+34 600 00 00 01". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function getPhoneRegion(phone: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.country ?? phoneNumber?.getPossibleCountries()[0];
}

function parsePhone(text: string, region: string | undefined): PhoneNumber | undefined {
  // \p{Cf} matches the direction marks that contact apps wrap around a copied number.
  const compactText = text
    .normalize('NFKC')
    .replace(/[\s()./\p{Pd}\p{Cf}]/gu, '')
    .replace(/^00/, '+');
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(compactText, { defaultCountry, extract: false });
  // The device cannot dial an extension, and dropping it would reach someone else.
  return phoneNumber?.ext ? undefined : phoneNumber;
}
