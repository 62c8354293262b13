import { get, useFormState, type FieldPath } from 'react-hook-form';

import { ApiError } from '../../../api/api-error';
import { getErrorMessage } from '../../../api/error-messages';
import type { BotFormApi, BotFormValues } from './bot-form-schema';

function findFirstMessage(errorTree: unknown): string | undefined {
  if (typeof errorTree !== 'object' || errorTree === null) return undefined;
  if ('message' in errorTree && typeof errorTree.message === 'string') return errorTree.message;
  return Object.values(errorTree).map(findFirstMessage).find(Boolean);
}

/** Returns a function that gives the first error at or below a path such as `actions.0`. */
export function useFormErrors({ control }: BotFormApi): (path: string) => string | undefined {
  const { errors } = useFormState({ control });
  return (path) => findFirstMessage(get(errors, path));
}

/** Shows the server's refusal of the trigger or an action under its field. Returns false for any other error. */
export function reportFieldError(form: BotFormApi, error: unknown): boolean {
  const field = error instanceof ApiError ? error.field : undefined;
  if (!field || !/^(trigger|actions)\b/.test(field)) return false;
  // The request body has the form's shape, so the server's path is also the form's.
  form.setError(field as FieldPath<BotFormValues>, { message: getErrorMessage(error) });
  return true;
}
