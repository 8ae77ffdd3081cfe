import type { ApiErrorCode } from '@nearwell/shared';

const api = {
  invalid_input: 'Something you entered is not valid. Check it and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_photo: 'That file is not a photo we can use. Choose another one.',
  wearer_name_mismatch: 'That is not the same name. Type it as it is shown.',
  unauthenticated: 'You have been signed out. Sign in again to keep getting alerts.',
  invalid_credentials: 'The email or password is wrong. Try again, or reset your password.',
  wrong_password: 'That password is wrong. Try again.',
  owner_required: 'Only the owner of this device can do that. Ask them to make the change.',
  not_found: 'This is no longer available. It may have been removed.',
  device_not_found: 'We could not find that device. Check the device ID and the SIM number.',
  email_taken: 'This email already has an account. Sign in instead.',
  device_already_claimed: 'This device belongs to another account; ask its owner for an invite.',
  already_member: 'This person is already a caregiver.',
  alert_not_open: 'This alert is not open, so there is nothing to acknowledge.',
  ownership_transfer_required:
    'Others rely on a device you own. Make one of them the owner, or unpair it first.',
  push_token_missing: 'This phone cannot get alerts yet. Turn on notifications and try again.',
  payload_too_large: 'That file is too large. Choose a smaller one.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  mail_failed: 'The email could not be sent. Try again in a moment.',
  database_unavailable: 'Nearwell is not responding right now. Try again in a moment.',
} as const satisfies Record<ApiErrorCode, string>;

export const errors = {
  api,
  reconnectToSave: 'Reconnect to save',
  connectionRestored: 'That may not have gone through. You are back online, so try again.',
  checkConnection: 'Check your connection, then try again.',
  insecure: 'Secure connection failed',
  unexpected: 'Something went wrong. Try again.',
  loadFailed: 'This could not be loaded',
  noAccess: {
    title: 'You no longer have access',
    message:
      'The device was unpaired, or its owner removed you. You will not get its alerts. To come back, ask the owner for an invite.',
    action: 'Back to my devices',
  },
  recovery: {
    title: 'Something went wrong',
    keystore: 'Nearwell could not read your sign-in. Unlock your phone and try again.',
    renderError: 'Nearwell could not show this screen.',
    signInAgain: 'Sign in again',
  },
} as const;
