import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

interface ScaleFieldProps {
  title: string;
  /** Null while the scale has no value. */
  valueLabel: string | null;
  onClear: () => void;
  children: ReactNode;
}

export function ScaleField({ title, valueLabel, onClear, children }: ScaleFieldProps) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {valueLabel !== null && (
          <>
            <AppText
              variant="bodySmall"
              align="right"
              maxFontSizeMultiplier={1.4}
              style={styles.valueLabel}
            >
              {valueLabel}
            </AppText>
            <IconButton
              icon="close"
              label={`Clear ${title.toLowerCase()}`}
              variant="plain"
              color="textTertiary"
              onPress={onClear}
            />
          </>
        )}
      </View>
      {children}
    </View>
  );
}

interface ScaleTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScaleTile({ label, isSelected, onPress, style, children }: ScaleTileProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={[styles.tile, style, isSelected && styles.selectedTile]}
    >
      {children}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  valueLabel: { flex: 1, marginLeft: spacing.sm },
  tile: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTile: { borderColor: colors.gutData, backgroundColor: colors.gutDataTint },
}));
