import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, radius } from '@/theme';

import { triggerHaptic } from './haptics';
import type { IconName } from './icons';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 25;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;
const TOGGLE_DURATION_MS = 160;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A list row that is one switch: the whole row is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  function toggleValue() {
    triggerHaptic('selection');
    onValueChange(!value);
  }

  return (
    <PressableScale
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={toggleValue}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, shadows, isDark }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: isDark ? colors.textPrimary : colors.surface,
    ...shadows.control,
  },
  activeThumb: { backgroundColor: colors.surface },
}));
