import { View } from 'react-native';

import { ReportReason } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { triggerHaptic } from '@/components/ui/haptics';
import { ListCard } from '@/components/ui/ListCard';
import { PressableScale } from '@/components/ui/PressableScale';
import { createStyleHook, radius, spacing } from '@/theme';

import { REASON_LABELS } from './reportLabels';

interface ReasonFieldProps {
  value: ReportReason | undefined;
  onChange: (value: ReportReason) => void;
}

export function ReasonField({ value, onChange }: ReasonFieldProps) {
  const styles = useStyles();

  function selectReason(reason: ReportReason) {
    triggerHaptic('selection');
    onChange(reason);
  }

  return (
    <ListCard role="radiogroup" aria-label="Reason">
      {Object.values(ReportReason).map((reason) => (
        <PressableScale
          key={reason}
          role="radio"
          aria-label={REASON_LABELS[reason]}
          aria-checked={reason === value}
          onPress={() => selectReason(reason)}
          style={styles.option}
        >
          <AppText variant="bodyStrong" style={styles.label}>
            {REASON_LABELS[reason]}
          </AppText>
          <View style={[styles.indicator, reason === value && styles.selectedIndicator]} />
        </PressableScale>
      ))}
    </ListCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  selectedIndicator: { borderWidth: 7, borderColor: colors.brand },
}));
