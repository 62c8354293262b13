import type { ReactNode } from 'react';

import { OfflineBanner } from '../../../components/offline-banner';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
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
      header={
        <>
          <Header leading="close" title={title} />
          <OfflineBanner consequence="This needs a connection." />
        </>
      }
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
