import { StyleSheet, View } from 'react-native';

import type { EvidenceLevel } from '@/api/generated';
import { EvidenceMeter } from '@/components/evidence/EvidenceMeter';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

// These describe the tolerances in the server's `meals/portions.py`.
const RANGE_TOLERANCES = [
  { title: 'Grams or ml', tolerance: '±10%' },
  { title: 'Pieces', tolerance: '±25%' },
  { title: 'Servings', tolerance: '±35%' },
  { title: 'From a photo', tolerance: '±30% or more' },
];

const LEVEL_DESCRIPTIONS: { level: EvidenceLevel; description: string }[] = [
  { level: 'strong', description: 'A systematic review of trials found a benefit.' },
  { level: 'moderate', description: 'A randomized trial of the food itself found a benefit.' },
  {
    level: 'limited',
    description:
      'Everything else: lab or animal work, supplements, no comparison group, or no benefit found.',
  },
];

export function MethodSummary() {
  return (
    <View style={styles.summary}>
      <View style={styles.section}>
        <AppText role="heading" variant="title">
          How ranges are made
        </AppText>
        <AppText>
          We look up each ingredient in the USDA food table and multiply by your amount. The less
          exact the amount, the wider the range.
        </AppText>
        <ListCard>
          {RANGE_TOLERANCES.map(({ title, tolerance }) => (
            <ListRow key={title} title={title} trailing={<Badge label={tolerance} />} />
          ))}
        </ListCard>
        <AppText variant="bodySmall">
          If a food is not in the table, a photo analysis uses the AI estimate. A meal you enter by
          hand leaves that food out and tells you so. Unknown never counts as zero.
        </AppText>
        <AppText variant="caption">
          Food table: USDA National Nutrient Database for Standard Reference, Release 28.
        </AppText>
      </View>

      <View style={styles.section}>
        <AppText role="heading" variant="title">
          What the levels mean
        </AppText>
        <AppText>
          A benefit is something people can notice, like better regularity or less bloating. A
          change in gut bacteria alone does not count.
        </AppText>
        <ListCard>
          {LEVEL_DESCRIPTIONS.map(({ level, description }) => (
            <View key={level} style={styles.level}>
              <EvidenceMeter level={level} labelVariant="bodyStrong" />
              <AppText variant="bodySmall">{description}</AppText>
            </View>
          ))}
        </ListCard>
        <Notice
          tone="neutral"
          message={`Summaries and levels were written by AI from study abstracts and have not been reviewed by a clinician. ${MEDICAL_DISCLAIMER}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxl, paddingTop: spacing.sm },
  section: { gap: spacing.md },
  level: { gap: 2, paddingVertical: spacing.md },
});
