import { View } from 'react-native';

import { type ColorName, createStyleHook, radius, useTheme } from '@/theme';

/** Decorative: adjacent text states the value. `fraction` is 0 to 1. */
export function ProportionBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.surfaceInset },
  fill: { height: 8, borderRadius: radius.round },
}));
