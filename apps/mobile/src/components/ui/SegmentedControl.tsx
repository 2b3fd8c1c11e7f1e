import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { triggerHaptic } from './haptics';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  /** Also called for the selected option, so that an optional field can clear itself. */
  onChange: (value: Value) => void;
  /** In a row it must set a width: Yoga grows the segments to all the available space. */
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              triggerHaptic('selection');
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View
              // On Android, a flattened view loses its radius when it later gets a background.
              collapsable={false}
              style={[
                styles.segment,
                options.length === 2 && styles.wideSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText
                variant="bodySmallStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceInset,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
  wideSegment: { paddingHorizontal: spacing.md },
  selectedSegment: { backgroundColor: colors.surfaceRaised, ...shadows.control },
}));
