import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import type {ApiError} from './apiError';
import {getErrorMessage, getFieldErrorMessage} from './errorMessages';
import type {ErrorCode} from './generatedApi';

/** Errors that carry no path, although they concern one field. */
const FIELDS_BY_ERROR_CODE: Record<string, string> = {
  already_member: 'email',
  currency_locked: 'currency',
  invalid_code: 'code',
} satisfies Partial<Record<ErrorCode, string>>;

/**
 * Shows a refused save on the form: each field error beside the field of that name, focusing the
 * first, and anything else as `formState.errors.root.message`.
 */
export function applyFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: ApiError,
): void {
  const codeField = FIELDS_BY_ERROR_CODE[error.code];
  const messages =
    codeField === undefined
      ? (error.errors ?? []).map(({path, code}) => ({path, message: getFieldErrorMessage(code)}))
      : [{path: codeField, message: getErrorMessage(error)}];
  const fieldMessages = messages.filter(({path}) => get(form.getValues(), path) !== undefined);

  fieldMessages.forEach(({path, message}, index) =>
    form.setError(path as Path<Values>, {type: 'server', message}, {shouldFocus: index === 0}),
  );
  if (fieldMessages.length === 0 || fieldMessages.length < messages.length) {
    form.setError('root', {type: 'server', message: getErrorMessage(error)});
  }
}
