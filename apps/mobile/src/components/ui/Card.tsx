import { View, type ViewProps } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
}));
