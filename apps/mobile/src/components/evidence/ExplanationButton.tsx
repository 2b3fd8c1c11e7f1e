import { StyleSheet } from 'react-native';

import { useHasEvidence } from '@/api/evidence';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

interface ExplanationButtonProps {
  ingredient: { name: string; ingredientKey: string | null };
  onPress: () => void;
}

export function ExplanationButton({ ingredient, onPress }: ExplanationButtonProps) {
  const hasEvidence = useHasEvidence(ingredient.ingredientKey);
  const color = hasEvidence ? 'brand' : 'textTertiary';

  return (
    <PressableScale
      aria-label={`Why good for gut? ${ingredient.name}`}
      onPress={onPress}
      style={styles.button}
    >
      {hasEvidence && <Icon name="leaf" size={13} color={color} strokeWidth={2} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        Why good for gut?
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
