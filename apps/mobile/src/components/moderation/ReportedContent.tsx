import { View } from 'react-native';

import type { ContentReport } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { Photo } from '@/components/photo/Photo';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook, radius, spacing } from '@/theme';

/** Truncates no text and crops no photo: any part of them may be what was reported. */
export function ReportedContent({ report: { target } }: { report: ContentReport }) {
  const styles = useStyles();

  return (
    <View style={styles.content}>
      <View style={styles.user}>
        <Avatar user={target.user} size={36} />
        <View style={styles.names}>
          <AppText variant="bodySmallStrong">{target.user.displayName}</AppText>
          <AppText variant="caption">@{target.user.handle}</AppText>
        </View>
      </View>
      {target.photoKey ? (
        <Photo
          photoKey={target.photoKey}
          accessibilityLabel="Reported photo"
          contentFit="contain"
          style={styles.photo}
        />
      ) : null}
      {target.dishName ? <AppText variant="bodyStrong">{target.dishName}</AppText> : null}
      {target.text ? <AppText color="textPrimary">{target.text}</AppText> : null}
      {target.ingredientNames.length > 0 && (
        <AppText variant="caption">{target.ingredientNames.join(' · ')}</AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  user: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.tile },
}));
