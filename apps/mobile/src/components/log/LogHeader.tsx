import dayjs from 'dayjs';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

interface LogHeaderProps {
  selectedDate: string;
  today: string;
  isCalendarOpen: boolean;
  onToggleCalendar: () => void;
  onSelectToday: () => void;
}

export function LogHeader(props: LogHeaderProps) {
  const { selectedDate, today, isCalendarOpen, onToggleCalendar, onSelectToday } = props;
  const styles = useStyles();
  const day = dayjs(selectedDate);
  const monthName = day.format(day.isSame(today, 'year') ? 'MMMM' : 'MMM YYYY');

  return (
    <ScreenHeader
      variant="large"
      title="Log"
      trailing={
        <>
          {selectedDate !== today && (
            <Button
              label="Today"
              variant="text"
              size="compact"
              color="brand"
              onPress={onSelectToday}
            />
          )}
          <PressableScale
            aria-label={`${monthName} calendar`}
            aria-expanded={isCalendarOpen}
            onPress={onToggleCalendar}
            style={styles.monthButton}
          >
            <AppText
              variant="bodySmallStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.monthName}
            >
              {monthName}
            </AppText>
            <Icon name={isCalendarOpen ? 'chevronUp' : 'chevronDown'} size={16} strokeWidth={2} />
          </PressableScale>
        </>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  monthButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  monthName: { flexShrink: 1 },
}));
