import { isApiErrorCode, isValidationCode } from '@nearwell/shared';
import { t } from 'i18next';

import { ApiError, NetworkError } from '../api/errors';
import { useConnectionStore } from '../stores/connectionStore';

/** Returns the user's text for a field error, whose message is a validation or API error code. */
export function getFieldErrorText(code: string): string {
  if (isValidationCode(code)) return t(`validation.${code}`);
  return isApiErrorCode(code) ? t(`errors.api.${code}`) : t('errors.api.invalid_input');
}

/** Returns the user's text for a failed request. `offlineText` defaults to "Reconnect to save". */
export function getErrorText(
  error: unknown,
  offlineText: string = t('errors.reconnectToSave'),
): string {
  if (error instanceof NetworkError) {
    return useConnectionStore.getState().status === 'insecure' ? t('errors.insecure') : offlineText;
  }
  if (!(error instanceof ApiError) || !isApiErrorCode(error.code)) return t('errors.unexpected');

  const validationCode = Object.values(error.fields).find(isValidationCode);
  return getFieldErrorText(validationCode ?? error.code);
}
