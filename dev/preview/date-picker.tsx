import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { CalendarProps, DatePicker } from '../../src/services/date-picker';
import { useTheme } from '../../src/theme/theme';
import { typography } from '../../src/theme/typography';

const INPUTS = { date: { label: 'Date', pattern: 'yyyy-MM-dd' }, time: { label: 'Time', pattern: 'HH:mm' } };

function Calendar({ mode, value, onChange }: CalendarProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = typography.title;
  const { label, pattern } = INPUTS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
      style={{ border: 0, background: 'none', color: colors.textPrimary, colorScheme, fontFamily, fontSize }}
    />
  );
}

export const previewDatePicker: DatePicker = { kind: 'inline', Calendar };
