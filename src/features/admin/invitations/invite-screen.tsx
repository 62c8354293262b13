import { useEffect, useRef, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../../api/error-messages';
import { SettingsHeader } from '../../../components/settings-header';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormTextField } from '../../../ui/form-text-field';
import { ListSection } from '../../../ui/list-section';
import { navigateBack } from '../../../ui/navigate-back';
import { FormScreen } from '../../../ui/screen';
import { SelectableRow } from '../../../ui/selectable-row';
import { IssuedInvitationRow } from './issued-invitation';
import { useInviteForm } from './use-invite-form';

const ROLE_OPTIONS = [
  { role: 'member', title: 'Member', subtitle: 'Joins and creates rooms' },
  { role: 'admin', title: 'Admin', subtitle: 'Also manages people and settings' },
] as const;

export function InviteScreen(): ReactNode {
  const { control, submitForm, isSubmitting, isComplete, invitations, failures } = useInviteForm();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // An invitation that was not mailed must be shared, so the results are shown before Done can be pressed.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [invitations, failures]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<SettingsHeader leading="close" title="Invite people" />}
      footer={
        isComplete ? (
          <Button label="Done" onPress={navigateBack} />
        ) : (
          <Button label="Invite" loading={isSubmitting} onPress={submitForm} />
        )
      }
    >
      {failures.map(({ email, error }) => (
        <Banner key={email} tone="danger" message={`${email}: ${getErrorMessage(error)}`} />
      ))}
      {invitations.length > 0 && (
        <ListSection title="Invited">
          {invitations.map((invitation) => (
            <IssuedInvitationRow key={invitation.email} invitation={invitation} />
          ))}
        </ListSection>
      )}
      <FormTextField
        control={control}
        name="emails"
        label="Email addresses"
        hint="Type or paste several, separated by commas, spaces or lines"
        placeholder="name@example.com"
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <ListSection title="Role" footer="Each invitation works once, for 7 days.">
            {ROLE_OPTIONS.map(({ role, ...rowProps }) => (
              <SelectableRow
                key={role}
                selected={field.value === role}
                onPress={() => field.onChange(role)}
                {...rowProps}
              />
            ))}
          </ListSection>
        )}
      />
    </FormScreen>
  );
}
