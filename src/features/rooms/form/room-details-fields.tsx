import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '../../../ui/form-text-field';
import type { roomDetailsSchema } from './room-form-schemas';

/** The name and topic fields of the enclosing FormProvider's form. */
export function RoomDetailsFields(): ReactNode {
  const { control, setFocus } = useFormContext<z.infer<typeof roomDetailsSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. spring-launch"
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('topic')}
      />
      <FormTextField
        control={control}
        name="topic"
        label="Topic (optional)"
        placeholder="What is this room about?"
        returnKeyType="done"
      />
    </>
  );
}
