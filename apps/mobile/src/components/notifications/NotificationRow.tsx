import { View } from 'react-native';

import type { Notification, NotificationType } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { Photo } from '@/components/photo/Photo';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Mascot } from '@/components/ui/Mascot';
import { PressableScale } from '@/components/ui/PressableScale';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { type ColorName, createStyleHook, radius, spacing, useTheme } from '@/theme';

const IMAGE_SIZE = 48;

const TYPE_BADGES: Record<NotificationType, { icon: IconName; color: ColorName }> = {
  comment: { icon: 'comment', color: 'textPrimary' },
  follow: { icon: 'plus', color: 'brand' },
  save: { icon: 'bookmarkFilled', color: 'brand' },
  want: { icon: 'heartFilled', color: 'accent' },
  reminder: { icon: 'bell', color: 'warning' },
};

/** Returns the bold start of the sentence and its remainder. */
function formatMessage({ type, actor, dishName }: Notification) {
  const subject = actor?.displayName ?? 'Time to record a meal.';
  const postName = dishName || 'post';
  const predicate = {
    comment: `commented on your ${postName}`,
    follow: 'started following you',
    save: `saved your ${postName}`,
    want: `wants to eat your ${postName}`,
    reminder: 'What was on your plate?',
  }[type];
  return { subject, predicate };
}

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isNew, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { actor, commentBody, photoKey } = notification;
  const { subject, predicate } = formatMessage(notification);
  const badge = TYPE_BADGES[notification.type];
  const elapsedTime = useElapsedTime(notification.createdAt);
  const labelParts = [isNew && 'New', `${subject} ${predicate}`, commentBody, elapsedTime];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.actor}>
        {actor ? <Avatar user={actor} size={IMAGE_SIZE} /> : <Mascot size={IMAGE_SIZE} />}
        <View style={[styles.typeBadge, { backgroundColor: colors[badge.color] }]}>
          <Icon name={badge.icon} size={12} color="background" strokeWidth={2.5} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodySmall" numberOfLines={4}>
          <AppText variant="bodySmallStrong">{subject}</AppText> {predicate}
        </AppText>
        {commentBody !== '' && (
          <AppText variant="bodySmall" numberOfLines={2}>
            “{commentBody}”
          </AppText>
        )}
        <View style={styles.time}>
          {isNew && <View style={styles.newDot} />}
          <AppText variant="caption">{elapsedTime}</AppText>
        </View>
      </View>
      {photoKey !== null && <Photo photoKey={photoKey} size="thumbnail" style={styles.photo} />}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  actor: { alignSelf: 'flex-start' },
  typeBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.background,
  },
  texts: { flex: 1, gap: 2 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  newDot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  photo: { alignSelf: 'flex-start', width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: 14 },
}));
