import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getErrorCode } from '../../../api/api-error';
import { updateTaskList } from '../../../api/tasks/task-list-requests';
import { getTaskListsQuery } from '../../../api/tasks/task-queries';
import { useFormSubmission, type FormSubmission } from '../../../components/use-form-submission';
import type { TaskList } from '../../../types/tasks';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { stagesFormSchema, type StagesFormValues } from '../task-schemas';
import { getRenamedStages, mergeStageEdits } from './stage-edits';

interface StagesForm {
  form: UseFormReturn<StagesFormValues>;
  submission: FormSubmission;
}

/** A save that conflicts with someone else's is refused, and the form then holds both changes. */
export function useStagesForm(list: TaskList): StagesForm {
  const queryClient = useQueryClient();
  const [expectedStages, setExpectedStages] = useState(list.stages);
  const form = useForm<StagesFormValues>({
    resolver: zodResolver(stagesFormSchema),
    defaultValues: { stages: list.stages.map((name) => ({ name, savedName: name })) },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function mergeCurrentStages(): Promise<void> {
    const lists = await queryClient.fetchQuery({ ...getTaskListsQuery(list.roomId), staleTime: 0 });
    const currentStages = lists.find(({ id }) => id === list.id)?.stages;
    if (!currentStages) return;
    const stages = mergeStageEdits(form.getValues('stages'), expectedStages, currentStages);
    form.reset({ stages }, { keepDefaultValues: true });
    setExpectedStages(currentStages);
  }

  const submission = useFormSubmission(form, {
    async onSubmit({ stages: edits }) {
      const stages = edits.map(({ name }) => name);
      try {
        await updateTaskList(queryClient, list, { stages, renamedStages: getRenamedStages(edits), expectedStages });
      } catch (error) {
        if (getErrorCode(error) === 'stages_changed') await mergeCurrentStages();
        throw error;
      }
      leaveScreen();
    },
  });

  return { form, submission };
}
