import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormLoader } from '../../../components/form-loader';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useTasks } from '../../../sync/tasks/use-tasks';
import type { TaskList } from '../../../types/tasks';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { useSelectedList } from '../selected-list';
import { MAX_STAGE_COUNT } from '../task-schemas';
import { StageRow } from './stage-row';
import { useStagesForm } from './use-stages-form';

export function StagesScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <FormLoader title="Stages" query={useSelectedList(roomId)} notFoundTitle="This room was deleted">
      {(list) => <StagesForm key={list.id} list={list} />}
    </FormLoader>
  );
}

function StagesForm({ list }: { list: TaskList }): ReactNode {
  const { data: tasks = [] } = useTasks(list);
  const { form, submission } = useStagesForm(list);
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'stages' });

  // A new stage goes before the last one, so that it does not take over the meaning of done.
  const addStage = () => insert(fields.length - 1, { name: '' });

  return (
    <SettingsFormScreen title="Stages" subtitle={list.name} submitLabel="Save" {...submission}>
      <ListSection footer="Tasks in the last stage count as done. A stage can be deleted once it's empty.">
        {fields.map(({ id, savedName }, index) => (
          <StageRow
            key={id}
            control={form.control}
            index={index}
            stageCount={fields.length}
            taskCount={tasks.filter((task) => task.stage === savedName).length}
            onMove={(newIndex) => move(index, newIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_STAGE_COUNT && <ListRow icon={Plus} title="Add stage" onPress={addStage} />}
      </ListSection>
    </SettingsFormScreen>
  );
}
