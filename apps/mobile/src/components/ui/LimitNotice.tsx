import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

const LIMIT_TEXTS = {
  analyses: {
    title: 'No analyses left today',
    alternative: 'You can still log meals by hand.',
  },
  explanations: {
    title: 'No explanations left today',
    alternative: 'You can still log and share meals.',
  },
  aiPosts: {
    title: 'No AI-assisted posts left today',
    alternative: 'You can still post meals you entered by hand.',
  },
};

interface LimitNoticeProps {
  limitType: keyof typeof LIMIT_TEXTS;
  plan: 'free' | 'premium';
  onUpgrade: () => void;
}

export function LimitNotice({ limitType, plan, onUpgrade }: LimitNoticeProps) {
  const { title, alternative } = LIMIT_TEXTS[limitType];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="clock" tone="warning" />
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="bodySmall">Your limit resets at midnight. {alternative}</AppText>
        </View>
      </View>
      {plan === 'free' && (
        <Button
          label="Get more with Premium"
          icon="sparks"
          variant="secondary"
          size="compact"
          color="brand"
          onPress={onUpgrade}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
