import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import {
  GutScoresPreview,
  LowComfortPreview,
  MealTypesPreview,
  PatternsPreview,
  TopIngredientsPreview,
} from './LockedPreviews';

const LOCKED_CARDS = [
  {
    title: 'Patterns',
    description: 'See which ingredients tend to come before your better and worse days.',
    tint: 'gutDataTint',
    Preview: PatternsPreview,
  },
  {
    title: 'Gut scores',
    description: 'Comfort, bloating and stool form, day by day.',
    tint: 'gutDataTint',
    Preview: GutScoresPreview,
  },
  {
    title: 'Near low-comfort days',
    description: 'What you ate before.',
    tint: 'accentTint',
    Preview: LowComfortPreview,
  },
  {
    title: 'Meal types',
    description: 'From breakfasts to snacks.',
    tint: 'warningTint',
    Preview: MealTypesPreview,
  },
  {
    title: 'Top ingredients',
    description: 'The foods you eat most often.',
    tint: 'brandTint',
    Preview: TopIngredientsPreview,
  },
] as const;

export function LockedCards() {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall');

  return (
    <>
      <SectionLabel style={styles.label}>More with Premium</SectionLabel>
      <View style={styles.grid}>
        {LOCKED_CARDS.map(({ title, description, tint, Preview }, index) => (
          <PressableScale
            key={title}
            aria-label={`${title}, unlock with Premium`}
            accessibilityHint={description}
            onPress={openPaywall}
            style={index === 0 ? styles.fullWidthCell : styles.halfWidthCell}
          >
            <Card style={styles.card}>
              <View style={[styles.preview, { backgroundColor: colors[tint] }]}>
                <Preview />
              </View>
              <View style={styles.lock}>
                <Icon name="lock" size={14} color="background" strokeWidth={2.2} />
              </View>
              <View style={styles.texts}>
                <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
                  {title}
                </AppText>
                <AppText variant="bodySmall">{description}</AppText>
              </View>
            </Card>
          </PressableScale>
        ))}
      </View>
      <Button label="See Premium" icon="sparks" onPress={openPaywall} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { marginTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullWidthCell: { flexBasis: '100%', flexDirection: 'row' },
  halfWidthCell: { flexBasis: '40%', flexGrow: 1, flexDirection: 'row' },
  card: { flex: 1, padding: spacing.sm },
  preview: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  lock: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.textPrimary,
  },
  texts: { gap: 2, padding: spacing.sm },
}));
