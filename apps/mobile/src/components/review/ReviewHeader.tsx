import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Meal } from '@/api/generated';
import { Photo } from '@/components/photo/Photo';
import { Badge } from '@/components/ui/Badge';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyleHook, radius, spacing } from '@/theme';
import { hasPhoto } from '@/utils/meals';

import { PhotoButton } from './PhotoButton';

// Leaves the top of the ingredient list visible above the buttons on a 390×844 screen.
const PHOTO_HEIGHT_RATIO = 0.22;

/** The back and photo buttons, over the meal's photo where it has one. */
export function ReviewHeader({ meal, localPhoto }: { meal: Meal; localPhoto: string | null }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Offline, `Screen` has applied the inset above its banner.
  const topInset = useIsOnline() ? insets.top : 0;
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO + topInset;
  const showsPhoto = hasPhoto({ ...meal, localPhoto });

  return (
    <View
      style={[
        { paddingTop: topInset },
        showsPhoto && { minHeight: photoHeight, marginBottom: -spacing.md },
      ]}
    >
      {showsPhoto && (
        <>
          <Photo
            photoKey={meal.photoKey}
            photoPath={localPhoto}
            accessibilityLabel="Your meal photo"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.contentEdge} />
        </>
      )}
      <ScreenHeader
        trailing={
          <>
            {meal.source === 'ai' && (
              <Badge label="AI estimate" icon="sparks" style={styles.badge} />
            )}
            <PhotoButton mealId={meal.id} action={showsPhoto ? 'change' : 'add'} />
          </>
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  contentEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: radius.photo,
    borderTopLeftRadius: radius.photo,
    borderTopRightRadius: radius.photo,
    backgroundColor: colors.background,
  },
}));
