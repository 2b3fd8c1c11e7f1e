import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { createAuthorizationHeader, getApiUrl } from '@/api/client';
import { useServices } from '@/services';
import { useSessionStore } from '@/state/sessionStore';
import { createStyleHook } from '@/theme';

const FADE_DURATION_MS = 150;

interface PhotoProps extends Pick<
  ImageProps,
  'style' | 'accessibilityLabel' | 'contentFit' | 'onLoad' | 'onError'
> {
  /** A photo on the server. */
  photoKey?: string | null;
  /** A photo on the phone. It takes precedence over `photoKey`. */
  photoPath?: string | null;
  size?: 'thumbnail' | 'full';
}

function usePhotoSource({ photoKey, photoPath, size = 'full' }: PhotoProps): ImageSource | null {
  const { photoFiles } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const userId = useSessionStore((state) => state.session?.user.id);

  // expo-image fetches a source with headers again whenever its identity changes.
  return useMemo(() => {
    if (photoPath) {
      return { uri: photoFiles.getPhotoUri(photoPath) };
    }
    if (!photoKey || !token) {
      return null;
    }
    return {
      uri: `${getApiUrl()}/media/${photoKey}?size=${size}`,
      headers: createAuthorizationHeader(token),
      cacheKey: `${userId}/${photoKey}/${size}`,
    };
  }, [photoFiles, photoKey, photoPath, size, token, userId]);
}

/** Without `accessibilityLabel`, the photo is decorative. */
export function Photo({
  style,
  accessibilityLabel = '',
  contentFit = 'cover',
  onLoad,
  onError,
  ...photo
}: PhotoProps) {
  const styles = useStyles();
  const source = usePhotoSource(photo);

  return (
    <Image
      source={source}
      // Not the URI, so that a local photo stays visible while its server copy loads.
      recyclingKey={photo.photoKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      onLoad={onLoad}
      onError={onError}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      accessibilityIgnoresInvertColors
      style={[styles.photo, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: { backgroundColor: colors.surfaceInset },
}));
