import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { createStyleHook, radius, spacing } from '@/theme';

const EXAMPLES = [
  { text: 'Tomato', icon: 'tomato' },
  { text: 'Egg', icon: 'fried-egg' },
  { text: 'Rice', icon: 'rice' },
  { text: 'Salad', icon: 'salad' },
  { text: 'Oats', icon: 'grain' },
  { text: 'Beans', icon: 'beans' },
  { text: 'Avocado', icon: 'avocado' },
  { text: 'Soup', icon: 'stew' },
  { text: 'Carrot', icon: 'carrot' },
];

export function ExampleSearches({ onSelect }: { onSelect: (text: string) => void }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <SectionLabel>Try searching for</SectionLabel>
      <View style={styles.grid}>
        {EXAMPLES.map(({ text, icon }) => (
          <PressableScale
            key={text}
            aria-label={text}
            onPress={() => onSelect(text)}
            style={styles.tile}
          >
            <FoodIcon name={icon} size={48} />
            <AppText variant="bodySmallStrong" numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
