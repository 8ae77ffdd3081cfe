import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';
import { getFieldErrorText } from '../localization/errorTexts';
import { getPhoneHint } from '../localization/getPhoneHint';

const EMAIL_KEYBOARD = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The keyboard and autofill settings of each kind of field. */
const FIELD_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...EMAIL_KEYBOARD, autoComplete: 'email' },
  /** The account's own email, which a password manager stores with the password. */
  username: { ...EMAIL_KEYBOARD, autoComplete: 'username' },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  digits: { keyboardType: 'number-pad', autoComplete: 'off' },
  code: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
  currentPassword: { isPassword: true, autoComplete: 'current-password' },
  newPassword: { isPassword: true, autoComplete: 'new-password' },
} as const satisfies Record<string, Partial<TextFieldProps>>;

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  kind: keyof typeof FIELD_KINDS;
}

/** A TextField bound to a form. An error's message must be a ValidationCode or an ApiErrorCode. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  hint,
  ...textFieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...FIELD_KINDS[kind]}
          submitBehavior={textFieldProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          hint={kind === 'phone' ? (getPhoneHint(field.value) ?? hint) : hint}
          error={error && getFieldErrorText(error.message ?? '')}
        />
      )}
    />
  );
}
