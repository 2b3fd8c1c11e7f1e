import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Post } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { usePulseAnimation } from '@/components/ui/usePulseAnimation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetReaction } from '@/hooks/useSetReaction';
import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

interface ReactionBarProps {
  post: Post;
  onCommentPress: () => void;
}

export function ReactionBar({ post, onCommentPress }: ReactionBarProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const setReaction = useSetReaction(post.id);
  const wantPulse = usePulseAnimation();
  const savePulse = usePulseAnimation();
  const { counts, isSaved, isWanted } = post;
  const wantColor = isWanted ? 'accent' : 'textSecondary';
  const saveColor = isSaved ? 'brand' : 'textSecondary';

  function toggleWant() {
    if (!isWanted) wantPulse.start();
    setReaction('want', !isWanted);
  }

  function toggleSave() {
    if (!isSaved) savePulse.start();
    setReaction('save', !isSaved);
  }

  return (
    <View style={styles.bar}>
      <PressableScale
        role="checkbox"
        aria-label={`Want to eat, ${counts.wants}`}
        aria-checked={isWanted}
        disabled={!isOnline}
        onPress={toggleWant}
        style={[styles.button, styles.wantButton, isWanted && styles.checkedWantButton]}
      >
        <Animated.View style={wantPulse.style}>
          <Icon name={isWanted ? 'heartFilled' : 'heart'} size={18} color={wantColor} />
        </Animated.View>
        <AppText variant="bodySmallStrong" color={wantColor} tabular>
          {counts.wants > 0 ? `Want to eat · ${counts.wants}` : 'Want to eat'}
        </AppText>
      </PressableScale>
      <View style={styles.iconButtons}>
        <PressableScale
          aria-label={`Comments, ${counts.comments}`}
          onPress={onCommentPress}
          style={styles.button}
        >
          <Icon name="comment" color="textSecondary" />
          <AppText variant="bodySmallStrong" color="textSecondary" tabular>
            {counts.comments}
          </AppText>
        </PressableScale>
        <PressableScale
          role="checkbox"
          aria-label={`Save, ${counts.saves}`}
          aria-checked={isSaved}
          disabled={!isOnline}
          onPress={toggleSave}
          style={styles.button}
        >
          <Animated.View style={savePulse.style}>
            <Icon name={isSaved ? 'bookmarkFilled' : 'bookmark'} color={saveColor} />
          </Animated.View>
          <AppText variant="bodySmallStrong" color={saveColor} tabular>
            {counts.saves}
          </AppText>
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  iconButtons: { flexDirection: 'row', marginEnd: -spacing.sm },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  wantButton: {
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceInset,
  },
  checkedWantButton: { backgroundColor: colors.accentTint },
}));
