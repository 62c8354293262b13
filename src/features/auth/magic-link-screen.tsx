import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestMagicLink, verifyMagicCode } from '../../api/auth/auth-requests';
import { runAction } from '../../components/run-action';
import { useFormSubmission } from '../../components/use-form-submission';
import { useServerStore, type Server } from '../../store/server-store';
import { Banner } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { AuthScreen } from './auth-screen';
import { completeSignIn } from './complete-sign-in';
import { LinkServerLoader } from './link-server-loader';
import { ServerCard } from './server-card';

const magicCodeSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Enter the 8 digits from the email'),
});

/** Opened from Sign In with `email` alone, or by the mailed link with `server` and `code` too. */
export function MagicLinkScreen(): ReactNode {
  const { email, code } = useLocalSearchParams<{ email?: string; code?: string }>();
  if (!email) return <Redirect href="/sign-in" />;
  // The router decodes a deep link's query twice, which turns the "+" of "kit+chat@work.test" into a space.
  const restoredEmail = email.replaceAll(' ', '+');
  return (
    <LinkServerLoader>
      {(server) => <MagicCodeForm key={code} server={server} email={restoredEmail} linkCode={code} />}
    </LinkServerLoader>
  );
}

interface MagicCodeFormProps {
  server: Server;
  email: string;
  linkCode: string | undefined;
}

function MagicCodeForm({ server, email, linkCode }: MagicCodeFormProps): ReactNode {
  const isStoredServer = useServerStore((state) => state.server?.url === server.url);
  const form = useForm({ resolver: zodResolver(magicCodeSchema), defaultValues: { code: linkCode ?? '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSubmit: async ({ code }) => completeSignIn(server, await verifyMagicCode(server.url, { email, code })),
    fieldsByErrorCode: { invalid_code: 'code' },
  });

  // Anyone can send a link, so one for a server that the user never chose waits for a tap on "Sign in".
  const redeemLink = useEffectEvent(() => {
    if (linkCode && isStoredServer) void submitForm();
  });
  useEffect(() => redeemLink(), []);

  async function resendCode(): Promise<void> {
    const isSent = await runAction(() => requestMagicLink(server.url, email), {
      successMessage: 'New email on its way',
    });
    if (isSent) form.reset({ code: '' });
  }

  return (
    <AuthScreen
      hasBackButton
      title={linkCode ? 'Finish signing in' : 'Check your email'}
      description={
        linkCode
          ? `This link signs you in as ${email}.`
          : `If ${email} has an account, we've sent it a link and a code.`
      }
      footer={<Button label="Sign in" loading={isSubmitting} onPress={submitForm} />}
    >
      <ServerCard server={server} />
      <FormTextField
        control={form.control}
        name="code"
        label="Sign-in code"
        placeholder="8 digits"
        hint="The link and the code work once, for 15 minutes"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <TextButton label="Send a new code" onPress={resendCode} />
    </AuthScreen>
  );
}
