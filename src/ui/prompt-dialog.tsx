import { useState, type ReactNode } from 'react';
import type { ZodType } from 'zod';
import { Dialog, type DialogOptions } from './dialog';
import { showOverlay } from './overlay';
import { TextField, type TextFieldProps } from './text-field';

interface PromptDialogOptions extends DialogOptions {
  field: TextFieldProps;
  initialValue?: string;
  /** Validates and normalizes the text; the message of its first issue appears under the field. */
  schema: ZodType<string, string>;
  /** Saves while the dialog is open, so that a failure appears under the field and the text is kept. */
  submission?: { submit: (value: string) => Promise<unknown>; getErrorMessage: (error: unknown) => string };
}

/** Resolves with the valid text, or undefined if the user cancelled. */
export function showPromptDialog(options: PromptDialogOptions): Promise<string | undefined> {
  return showOverlay((close) => <PromptDialog {...options} onClose={close} />);
}

function PromptDialog({
  field,
  initialValue = '',
  schema,
  submission,
  onClose,
  ...dialogOptions
}: PromptDialogOptions & { onClose: (value: string | undefined) => void }): ReactNode {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  async function submitText(): Promise<void> {
    if (isSubmitting) return;
    const result = schema.safeParse(text);
    if (!result.success) return setErrorMessage(result.error.issues[0]?.message);
    setIsSubmitting(true);
    try {
      await submission?.submit(result.data);
      onClose(result.data);
    } catch (error) {
      setErrorMessage(submission?.getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  return (
    <Dialog {...dialogOptions} isSubmitting={isSubmitting} onConfirm={submitText} onCancel={() => onClose(undefined)}>
      <TextField
        autoFocus
        onSurface
        returnKeyType="done"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        {...field}
      />
    </Dialog>
  );
}
