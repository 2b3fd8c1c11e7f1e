import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/photo/Avatar';
import { PhotoMenuSheet } from '@/components/photo/PhotoMenuSheet';
import { PhotoPermissionSheet } from '@/components/photo/PhotoPermissionSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSheet } from '@/components/ui/useSheet';
import { type PickedPhoto, usePhotoPicker, useRecoveredPhoto } from '@/hooks/usePhotoPicker';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import type { ProfileValues } from './profileSchema';

interface AvatarFieldProps {
  displayName: string;
  value: ProfileValues['avatar'];
  onChange: (value: ProfileValues['avatar']) => void;
  disabled: boolean;
}

export function AvatarField({ displayName, value, onChange, disabled }: AvatarFieldProps) {
  const { photoFiles } = useServices();
  const { pickPhoto, isPicking, permissionSheetProps } = usePhotoPicker('avatar', selectPhoto);
  const menu = useSheet();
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

  return (
    <View style={styles.field}>
      <Avatar user={{ displayName, avatarKey: photoKey }} photoPath={photoPath} size={88} />
      <View style={styles.action}>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon="camera"
          variant="secondary"
          size="compact"
          pending={isPicking}
          disabled={disabled}
          onPress={menu.open}
        />
        {!hasPhoto && <AppText variant="caption">Optional</AppText>}
      </View>
      <PhotoMenuSheet
        {...menu.props}
        title="Profile photo"
        onSelectSource={pickPhoto}
        onRemove={hasPhoto ? () => selectPhoto(null) : undefined}
      />
      <PhotoPermissionSheet {...permissionSheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.md },
  action: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
