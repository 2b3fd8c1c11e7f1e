import { View } from 'react-native';

import type { EvidenceLevel } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook, radius, spacing, type TextVariant } from '@/theme';

const LEVELS_ASCENDING: EvidenceLevel[] = ['limited', 'moderate', 'strong'];
const LEVEL_LABELS: Record<EvidenceLevel, string> = {
  limited: 'Limited evidence',
  moderate: 'Moderate evidence',
  strong: 'Strong evidence',
};

interface EvidenceMeterProps {
  level: EvidenceLevel;
  labelVariant?: TextVariant;
}

export function EvidenceMeter({ level, labelVariant = 'bodySmall' }: EvidenceMeterProps) {
  const styles = useStyles();
  const levelIndex = LEVELS_ASCENDING.indexOf(level);

  return (
    <View style={styles.meter}>
      <View style={styles.segments}>
        {LEVELS_ASCENDING.map((segmentLevel, index) => (
          <View key={segmentLevel} style={[styles.segment, index <= levelIndex && styles.filled]} />
        ))}
      </View>
      <AppText variant={labelVariant}>{LEVEL_LABELS[level]}</AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  meter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  segments: { flexDirection: 'row', gap: 3, paddingVertical: spacing.xs },
  segment: { width: 18, height: 8, borderRadius: radius.round, backgroundColor: colors.border },
  filled: { backgroundColor: colors.brand },
}));
