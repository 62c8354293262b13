import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema, usernameSchema } from '../lib/account-schemas';
import { FormTextField } from '../ui/form-text-field';

export const identitySchema = z.object({ displayName: nameSchema, username: usernameSchema });

/** The name and username fields of the enclosing FormProvider, whose schema includes `identitySchema`. */
export function IdentityFields({ onSubmitEditing }: { onSubmitEditing: () => void }): ReactNode {
  const { control, setFocus } = useFormContext<z.input<typeof identitySchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label="Username"
        hint="Colleagues type this after @ to mention you"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
