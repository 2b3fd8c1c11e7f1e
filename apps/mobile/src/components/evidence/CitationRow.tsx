import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Citation, StudyDesign } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme';

const STUDY_DESIGN_LABELS: Record<StudyDesign, string> = {
  meta_analysis: 'Meta-analysis',
  systematic_review: 'Systematic review',
  rct: 'Randomized trial',
  controlled_trial: 'Controlled trial',
  uncontrolled_or_pilot: 'Early study',
  cohort: 'Observational study',
  review: 'Review',
  consensus: 'Expert consensus',
  composition: 'Food analysis',
  in_vitro: 'Lab study',
  animal: 'Animal study',
};

interface CitationRowProps {
  citation: Citation;
  maxTitleLines?: number;
}

export function CitationRow({ citation, maxTitleLines }: CitationRowProps) {
  const { title, source, year, studyDesign, url } = citation;
  const details = `${STUDY_DESIGN_LABELS[studyDesign]} · ${source} · ${year}`;
  // Holds the URL instead of a flag, because a list reuses this component for other citations.
  const [failedUrl, setFailedUrl] = useState<string>();

  const row = (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodySmallStrong" numberOfLines={url ? maxTitleLines : undefined}>
          {title}
        </AppText>
        <AppText variant="caption">{details}</AppText>
        {failedUrl === url && (
          <AppText role="alert" variant="captionStrong" color="error">
            This link could not be opened.
          </AppText>
        )}
      </View>
      {url ? <Icon name="externalLink" size={20} color="textSecondary" /> : null}
    </View>
  );

  if (!url) return row;

  return (
    <PressableScale
      role="link"
      aria-label={`${title}. ${details}`}
      onPress={() => void Linking.openURL(url).catch(() => setFailedUrl(url))}
    >
      {row}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
