import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';

import { formatIsoDate } from '../../../lib/format-date';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { useDatePicker } from '../../../ui/use-date-picker';

const TITLE = 'Due date';

type DueDateChoice = Date | 'calendar' | 'none';

function DueDateChoices({
  canRemove,
  onSelect,
}: {
  canRemove: boolean;
  onSelect: (choice: DueDateChoice) => void;
}): ReactNode {
  const today = new Date();
  const shortcuts = [
    { title: 'Today', icon: Sun, date: today },
    { title: 'Tomorrow', icon: Sunrise, date: addDays(today, 1) },
    { title: 'Next week', icon: CircleArrowRight, date: nextMonday(today) },
  ];
  return (
    <>
      <ListSection>
        {shortcuts.map(({ date, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            value={format(date, 'EEE d MMM')}
            onPress={() => onSelect(date)}
            {...rowProps}
          />
        ))}
        <ListRow chevron title="Pick a date" icon={CalendarDays} onPress={() => onSelect('calendar')} />
      </ListSection>
      {canRemove && (
        <ListSection>
          <ListRow destructive title="Remove due date" icon={CalendarX} onPress={() => onSelect('none')} />
        </ListSection>
      )}
    </>
  );
}

/** Returns a function that resolves with `YYYY-MM-DD`, with null for no date, or with undefined if it was dismissed. */
export function useDueDatePicker(): (dueAt: string | null) => Promise<string | null | undefined> {
  const pickDate = useDatePicker();

  return async (dueAt) => {
    const choice = await showSheet<DueDateChoice>({
      title: TITLE,
      renderContent: (close) => <DueDateChoices canRemove={dueAt !== null} onSelect={close} />,
    });
    if (choice === 'calendar') return pickDate({ title: TITLE, initialDate: dueAt });
    if (choice === 'none') return null;
    return choice && formatIsoDate(choice);
  };
}
