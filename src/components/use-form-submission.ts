import { useRef } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { getErrorCode } from '../api/api-error';
import { getErrorMessage } from '../api/error-messages';

interface FormSubmissionOptions<Values extends FieldValues, Output> {
  /** Receives the validated values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field under which each API error code is shown. */
  fieldsByErrorCode?: Record<string, FieldPath<Values>>;
}

export interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Validates and submits `form` once at a time, and reports a failure in the user's words with the input kept. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onSubmit, fieldsByErrorCode = {} }: FormSubmissionOptions<Values, Output>,
): FormSubmission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // A second tap can arrive before isSubmitting has rendered.
  const isInFlightRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      form.setError(fieldsByErrorCode[getErrorCode(error)] ?? 'root', { message: getErrorMessage(error) });
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
