import { StyleSheet, View } from 'react-native';

import type { Evidence } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing, type Tone } from '@/theme';

import { CitationRow } from './CitationRow';

export function EvidenceDetails({ evidence }: { evidence: Evidence }) {
  return (
    <>
      <BadgeSection title="How it may help" labels={evidence.mechanisms} tone="brand" />
      <BadgeSection title="Keep in mind" labels={evidence.cautions} tone="warning" />
      <View style={styles.section}>
        <SectionLabel>Sources</SectionLabel>
        <ListCard>
          {evidence.citations.map((citation) => (
            <CitationRow key={citation.key} citation={citation} maxTitleLines={2} />
          ))}
        </ListCard>
      </View>
    </>
  );
}

function BadgeSection({ title, labels, tone }: { title: string; labels: string[]; tone: Tone }) {
  if (labels.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.badges}>
        {labels.map((label) => (
          <Badge key={label} label={label} tone={tone} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
