import dayjs from 'dayjs';

import { DateTimeSheet } from '@/components/date-time/DateTimeSheet';
import type { DateTimePickerProps } from '@/services';
import { radius, spacing, typography, useTheme } from '@/theme';
import { parseClockTime } from '@/utils/clockTime';

const INPUTS_BY_MODE = {
  datetime: {
    type: 'datetime-local',
    label: 'Date and time',
    format: 'YYYY-MM-DDTHH:mm',
    parseText: (text: string) => dayjs(text).toDate(),
  },
  time: { type: 'time', label: 'Time', format: 'HH:mm', parseText: parseClockTime },
};

export function BrowserDateTimePicker({
  mode = 'datetime',
  maximumDate,
  ...sheetProps
}: DateTimePickerProps) {
  const { type, label, format, parseText } = INPUTS_BY_MODE[mode];
  const { colors, isDark } = useTheme();
  const inputStyle = {
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.input,
    background: colors.surface,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };

  return (
    <DateTimeSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <input
          type={type}
          aria-label={label}
          defaultValue={dayjs(value).format(format)}
          max={maximumDate && dayjs(maximumDate).format(format)}
          onChange={({ target }) => onChange(target.value ? parseText(target.value) : value)}
          style={inputStyle}
        />
      )}
    />
  );
}
