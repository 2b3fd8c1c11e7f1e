import { StyleSheet, View } from 'react-native';

import { LEGAL_TEXTS } from '@/components/legal/legalTexts';
import { SupportRow } from '@/components/legal/SupportRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function LegalDocumentScreen({ route }: RootStackScreenProps<'LegalDocument'>) {
  const { title, icon, tone, summary, sections } = LEGAL_TEXTS[route.params.document];

  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={styles.content}>
      <Card style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading">{summary}</AppText>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText selectable>{body}</AppText>
        </View>
      ))}
      <ListCard>
        <SupportRow />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
  summary: { gap: spacing.md },
  section: { gap: spacing.xs },
});
