import type { ReactNode } from 'react';

import { maxFontScales } from '../theme/typography';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import type { IconButtonProps } from '../ui/icon-button';
import { FormScreen } from '../ui/screen';
import { SettingsHeader } from './settings-header';
import type { FormSubmission } from './use-form-submission';

interface SettingsFormScreenProps extends FormSubmission {
  title: string;
  subtitle?: string;
  actions?: IconButtonProps[];
  submitLabel: string;
  /** A consequence of submitting, shown above the button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A form that is sent directly, with its button and any failure above the keyboard. */
export function SettingsFormScreen({
  submitLabel,
  submitForm,
  isSubmitting,
  errorMessage,
  notice,
  children,
  ...headerProps
}: SettingsFormScreenProps): ReactNode {
  return (
    <FormScreen
      header={<SettingsHeader leading="close" {...headerProps} />}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} maxFontSizeMultiplier={maxFontScales.compact} />
          ) : null}
          {notice}
          <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
