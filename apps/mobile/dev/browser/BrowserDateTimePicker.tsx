import dayjs from 'dayjs';

import { DateTimeSheet } from '@/components/dateTime/DateTimeSheet';
import type { DateTimePickerProps } from '@/services';
import { radius, spacing, typography, useTheme } from '@/theme';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function BrowserDateTimePicker({ maximumDate, ...sheetProps }: DateTimePickerProps) {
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
          type="datetime-local"
          aria-label="Date and time"
          defaultValue={dayjs(value).format(INPUT_FORMAT)}
          max={dayjs(maximumDate).format(INPUT_FORMAT)}
          onChange={({ target }) => onChange(target.value ? dayjs(target.value).toDate() : value)}
          style={inputStyle}
        />
      )}
    />
  );
}
