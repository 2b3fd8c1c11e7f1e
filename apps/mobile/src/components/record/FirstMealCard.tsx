import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { PressableScale } from '@/components/ui/PressableScale';
import { useHasMeals } from '@/hooks/useJournalMeals';
import { openRecordSheet } from '@/state/recordSheetStore';
import { createStyleHook, radius, spacing } from '@/theme';

/** Leads a new account from the Feed to its first meal, and renders nothing afterward. */
export function FirstMealCard() {
  const styles = useStyles();
  const hasMeals = useHasMeals();
  if (hasMeals !== false) return null;

  return (
    <EnterAnimation>
      <PressableScale onPress={() => openRecordSheet()} style={styles.card}>
        <Mascot size={56} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">Snap your first meal</AppText>
          <AppText variant="bodySmall">See its fiber and plants.</AppText>
        </View>
        <Icon name="chevronRight" size={20} color="brand" />
      </PressableScale>
    </EnterAnimation>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  texts: { flex: 1 },
}));
