import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTeam, deleteTeam, updateTeam } from '../../../api/teams/team-requests';
import { runAction } from '../../../components/run-action';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import { nameSchema } from '../../../lib/account-schemas';
import { maxFontScales } from '../../../theme/typography';
import type { RequestBody } from '../../../types/api';
import type { Team } from '../../../types/users';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-text-field';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { TeamMembersSection } from './team-members-section';

const teamSchema = z.object({ name: nameSchema, memberIds: z.array(z.string()) });

/** Holds only what the user changed, so that saving keeps another admin's concurrent changes. */
function getTeamChanges(
  initialTeam: Team,
  { name, memberIds }: z.infer<typeof teamSchema>,
): RequestBody<'patch', '/teams/{id}'> {
  return {
    name: name === initialTeam.name ? undefined : name,
    addedMemberIds: memberIds.filter((userId) => !initialTeam.memberIds.includes(userId)),
    removedMemberIds: initialTeam.memberIds.filter((userId) => !memberIds.includes(userId)),
  };
}

/** Edits `team`, or creates a team when it is undefined. */
export function TeamForm({ team }: { team?: Team }): ReactNode {
  const queryClient = useQueryClient();
  const [initialTeam] = useState(team);
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: team?.name ?? '', memberIds: team?.memberIds ?? [] },
  });
  const { value: memberIds, onChange: setMemberIds } = useController({
    control: form.control,
    name: 'memberIds',
  }).field;
  const isRemovingMembers = initialTeam?.memberIds.some((userId) => !memberIds.includes(userId));
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async (values) => {
      if (initialTeam) await updateTeam(queryClient, initialTeam.id, getTeamChanges(initialTeam, values));
      else await createTeam(queryClient, values);
      leaveScreen();
    },
    fieldsByErrorCode: { team_name_taken: 'name' },
  });

  async function confirmAndDeleteTeam({ id, name }: Team): Promise<void> {
    const isDeleted = await runAction(() => deleteTeam(queryClient, id), {
      confirmation: {
        title: `Delete “${name}”?`,
        message: 'Its members keep their accounts and stay in their rooms.',
        confirmLabel: 'Delete',
      },
      successMessage: 'Team deleted',
    });
    if (isDeleted) leaveScreen();
  }

  return (
    <SettingsFormScreen
      title={team ? 'Team' : 'New team'}
      actions={team && [{ icon: Trash, label: 'Delete team', onPress: () => confirmAndDeleteTeam(team) }]}
      submitLabel={team ? 'Save' : 'Create team'}
      notice={
        isRemovingMembers && (
          <Banner
            message="People you remove also leave this team's rooms."
            maxFontSizeMultiplier={maxFontScales.compact}
          />
        )
      }
      {...submission}
    >
      <FormTextField control={form.control} name="name" label="Team name" autoCapitalize="words" returnKeyType="done" />
      <TeamMembersSection memberIds={memberIds} onChange={setMemberIds} />
    </SettingsFormScreen>
  );
}
