import { isApiErrorCode } from '@nearwell/shared';
import type { ApiErrorCode } from '@nearwell/shared';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/errors';
import type { Mutation } from '../queries/queryClient';

interface FormSubmission {
  /** Validates the form, then starts the mutation unless it is pending. */
  submitForm: () => void;
  /** The mutation's error, or null when a field shows it. */
  formError: Error | null;
}

/** Connects a form to a mutation. An error listed in `fieldsByErrorCode` appears beside its field. */
export function useFormSubmission<Values extends FieldValues, Output extends Input, Input, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  mutation: Mutation<Result, Input>,
  fieldsByErrorCode: Partial<Record<ApiErrorCode, FieldPath<Values>>> = {},
): FormSubmission {
  function findFieldError(error: Error | null): { name: FieldPath<Values>; code: string } | null {
    if (!(error instanceof ApiError) || !isApiErrorCode(error.code)) return null;
    const name = fieldsByErrorCode[error.code];
    return name ? { name, code: error.code } : null;
  }

  function showFieldError(error: Error): void {
    const fieldError = findFieldError(error);
    if (!fieldError) return;
    form.setError(fieldError.name, { message: fieldError.code }, { shouldFocus: true });
  }

  function submitForm(): void {
    if (mutation.isPending) return;
    void form.handleSubmit((values) => mutation.mutate(values, { onError: showFieldError }))();
  }

  return { submitForm, formError: findFieldError(mutation.error) ? null : mutation.error };
}
