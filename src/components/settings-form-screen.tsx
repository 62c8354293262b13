import type { ReactNode } from 'react';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { FormScreen } from '../ui/screen';
import { SettingsHeader } from './settings-header';

interface SettingsFormScreenProps {
  title: string;
  submitLabel: string;
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  children: ReactNode;
}

export function SettingsFormScreen({
  title,
  submitLabel,
  submitForm,
  isSubmitting,
  errorMessage,
  children,
}: SettingsFormScreenProps): ReactNode {
  return (
    <FormScreen
      header={<SettingsHeader leading="close" title={title} />}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
