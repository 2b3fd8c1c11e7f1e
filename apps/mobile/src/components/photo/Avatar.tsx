import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/theme';

import { Photo } from './Photo';

const TONES = ['brand', 'accent', 'warning'] as const;
const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  user: { displayName: string; avatarKey: string | null };
  size?: number;
  /** A photo that is not uploaded yet. It takes precedence over `user.avatarKey`. */
  photoPath?: string | null;
}

/** Decorative: show the name beside it. The initial stays visible until the photo has loaded. */
export function Avatar({ user, size = 40, photoPath }: AvatarProps) {
  const { colors } = useTheme();
  // Destructuring iterates over code points, so it does not split a surrogate pair.
  const [initial = ''] = user.displayName.trim().toUpperCase();
  const tone = TONES[initial.charCodeAt(0) % TONES.length] ?? 'brand';

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      {initial ? (
        <AppText
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="user" size={size / 2} color={tone} />
      )}
      {Boolean(photoPath ?? user.avatarKey) && (
        <Photo
          photoKey={user.avatarKey}
          photoPath={photoPath}
          size="thumbnail"
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
});
