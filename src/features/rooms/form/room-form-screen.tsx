import type { ReactNode } from 'react';

import { SettingsHeader } from '../../../components/settings-header';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormScreen } from '../../../ui/screen';

interface RoomFormScreenProps {
  title: string;
  submitLabel: string;
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  children: ReactNode;
}

export function RoomFormScreen({
  title,
  submitLabel,
  submitForm,
  isSubmitting,
  errorMessage,
  children,
}: RoomFormScreenProps): ReactNode {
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
