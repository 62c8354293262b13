import Flag from 'lucide-react-native/icons/flag';

import { PRIORITY_BADGES, PRIORITY_ORDER } from '../../components/task-priorities';
import type { TaskList, TaskPriority } from '../../types/tasks';
import type { FilterOption } from '../../ui/filter-dropdown';
import { IconTile } from '../../ui/icon-tile';
import { StageDot } from './stage-dot';

// The choices that the pickers and the filters share.

export const PRIORITY_OPTIONS: FilterOption<TaskPriority>[] = PRIORITY_ORDER.map((priority) => ({
  value: priority,
  label: PRIORITY_BADGES[priority].label,
  leading: <IconTile icon={Flag} tone={PRIORITY_BADGES[priority].tone} size={30} />,
}));

export function getStageOptions(list: TaskList): FilterOption<string>[] {
  return list.stages.map((stage) => ({ value: stage, label: stage, leading: <StageDot list={list} stage={stage} /> }));
}
