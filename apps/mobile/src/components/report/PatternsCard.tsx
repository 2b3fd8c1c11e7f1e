import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import type { PatternReport } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { explainMissingPatterns } from '@/utils/reports';

import { PatternTile } from './PatternTile';
import { ReportCard } from './ReportCard';

function MissingPatterns({ report }: { report: PatternReport }) {
  const { title, message } = explainMissingPatterns(report);

  return (
    <View style={styles.explanation}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="bodySmall">{message}</AppText>
    </View>
  );
}

export function PatternsCard({ report }: { report: PatternReport }) {
  const { patterns, dayCount, endDate } = report;
  const periodText =
    endDate === useToday()
      ? `Your last ${dayCount} days`
      : `The ${dayCount} days up to ${dayjs(endDate).format('MMM D')}`;

  return (
    <ReportCard title="Patterns" isPrivate>
      <AppText variant="caption" style={styles.period}>
        {periodText}
      </AppText>
      {patterns.map((pattern) => (
        <PatternTile key={pattern.ingredient.key} pattern={pattern} />
      ))}
      {patterns.length === 0 ? (
        <MissingPatterns report={report} />
      ) : (
        <AppText variant="caption">
          A pattern is an observation from your Log, not a cause or a diagnosis. Raise it with a
          doctor before you change what you eat.
        </AppText>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  period: { marginTop: -spacing.md },
  explanation: { gap: spacing.xs },
});
