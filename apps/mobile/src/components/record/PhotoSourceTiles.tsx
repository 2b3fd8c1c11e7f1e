import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { PhotoSource } from '@/services';
import { createStyleHook, radius, spacing } from '@/theme';

const TILES = [
  {
    source: 'camera',
    icon: 'camera',
    title: 'Camera',
    hint: 'Snap your plate',
    color: 'background',
  },
  { source: 'library', icon: 'image', title: 'Library', hint: 'Pick a photo', color: undefined },
] as const;

export function PhotoSourceTiles({ onSelect }: { onSelect: (source: PhotoSource) => void }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {TILES.map(({ source, icon, title, hint, color }) => (
        <PressableScale
          key={source}
          aria-label={title}
          accessibilityHint={hint}
          onPress={() => onSelect(source)}
          style={[styles.tile, styles[source]]}
        >
          <Icon name={icon} size={30} color={color} />
          <View>
            <AppText variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </AppText>
            <AppText variant="bodySmall" color={color}>
              {hint}
            </AppText>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    gap: spacing.xl,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    ...shadows.card,
  },
  camera: { borderColor: colors.brand, backgroundColor: colors.brand },
  library: { borderColor: colors.border, backgroundColor: colors.surface },
}));
