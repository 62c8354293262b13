import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { requestMagicLink, signInWithPassword } from '../../api/auth/auth-requests';
import { getErrorMessage } from '../../api/error-messages';
import { useFormSubmission } from '../../components/use-form-submission';
import { emailSchema } from '../../lib/account-schemas';
import type { Server } from '../../store/server-store';
import { spacing } from '../../theme/metrics';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { completeSignIn } from './complete-sign-in';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') });

export function SignInForm({ server, offersMagicLink }: { server: Server; offersMagicLink: boolean }): ReactNode {
  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email: '', password: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSubmit: async (credentials) => completeSignIn(server, await signInWithPassword(server.url, credentials)),
    fieldsByErrorCode: { invalid_credentials: 'password' },
  });
  const magicLinkMutation = useMutation({
    mutationFn: (email: string) => requestMagicLink(server.url, email),
    onSuccess: (_result, email) => router.push({ pathname: '/magic-link', params: { email } }),
    onError: (error) => form.setError('root', { message: getErrorMessage(error) }),
  });

  async function sendMagicLink(): Promise<void> {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) magicLinkMutation.mutate(emailSchema.parse(form.getValues('email')));
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} style={styles.submitButton} />
      {offersMagicLink && (
        <Button
          label="Email me a sign-in link"
          icon={Mail}
          variant="tonal"
          loading={magicLinkMutation.isPending}
          onPress={sendMagicLink}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ submitButton: { marginTop: spacing.md } });
