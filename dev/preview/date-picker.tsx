import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { formatIsoDate } from '../../src/lib/format-date';
import type { CalendarProps, DatePicker } from '../../src/services/date-picker';
import { useTheme } from '../../src/theme/theme';
import { typography } from '../../src/theme/typography';

function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = typography.title;
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={formatIsoDate(value)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{ border: 0, background: 'none', color: colors.textPrimary, colorScheme, fontFamily, fontSize }}
    />
  );
}

export const previewDatePicker: DatePicker = { kind: 'inline', Calendar };
