import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/photo/Avatar';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/toasts';
import { type PickedPhoto, usePhotoPicker, useRecoveredPhoto } from '@/hooks/usePhotoPicker';
import { type PhotoSource, useServices } from '@/services';
import { spacing } from '@/theme';

import type { ProfileValues } from './profileSchema';

interface AvatarFieldProps {
  displayName: string;
  value: ProfileValues['avatar'];
  onChange: (value: ProfileValues['avatar']) => void;
  disabled: boolean;
}

export function AvatarField({ displayName, value, onChange, disabled }: AvatarFieldProps) {
  const { photoFiles, systemSettings } = useServices();
  const { pickPhoto, isPicking } = usePhotoPicker('avatar');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const { photoKey, photoPath } = value;
  const hasPhoto = photoKey !== null || photoPath !== null;

  function selectPhoto(photo: PickedPhoto | null) {
    onChange({ photoKey: null, photoPath: photo?.path ?? null });
  }

  useRecoveredPhoto('avatar', selectPhoto);

  // The picked file is needed only while this field shows it.
  useEffect(() => {
    if (!photoPath) return undefined;
    return () => void photoFiles.deletePhoto(photoPath);
  }, [photoFiles, photoPath]);

  async function pickAvatar(source: PhotoSource) {
    const result = await pickPhoto(source);
    if (result.status === 'picked') selectPhoto(result.photo);
    if (result.status === 'denied') setDeniedSource(source);
    if (result.status === 'failed') showErrorToast("We couldn't open that photo. Try another.");
  }

  const menuActions: MenuAction[] = [
    { label: 'Take a photo', icon: 'camera', onPress: () => void pickAvatar('camera') },
    { label: 'Choose from library', icon: 'image', onPress: () => void pickAvatar('library') },
  ];
  if (hasPhoto) {
    menuActions.push({
      label: 'Remove photo',
      icon: 'trash',
      destructive: true,
      onPress: () => selectPhoto(null),
    });
  }

  return (
    <View style={styles.field}>
      <Avatar
        user={{ displayName, avatarKey: photoKey }}
        photoPath={photoPath ?? undefined}
        size={88}
      />
      <View style={styles.action}>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon="camera"
          variant="secondary"
          size="compact"
          pending={isPicking}
          disabled={disabled}
          onPress={() => setIsMenuVisible(true)}
        />
        {!hasPhoto && <AppText variant="caption">Optional</AppText>}
      </View>
      <ActionMenuSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Profile photo"
        actions={menuActions}
      />
      <ConfirmSheet
        visible={deniedSource !== null}
        onClose={() => setDeniedSource(null)}
        title={deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off'}
        message="To add a profile photo, allow access in Settings. Your profile works without one, too."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={() => void systemSettings.openSettings()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.md },
  action: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
