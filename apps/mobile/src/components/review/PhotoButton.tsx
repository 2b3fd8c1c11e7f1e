import { PhotoPermissionSheet } from '@/components/meal/PhotoPermissionSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import { useMealPhotoPicker } from '@/hooks/useMealPhotoPicker';
import { type PhotoSource, useServices } from '@/services';
import { deletePhotoIfUnused } from '@/state/localPhotos';
import { replacePhoto } from '@/state/meal-drafts/mealDraft';
import { getDraft, updateDraft } from '@/state/meal-drafts/mealDraftStore';

export function PhotoButton({ mealId, hasPhoto }: { mealId: string; hasPhoto: boolean }) {
  const { photoFiles } = useServices();
  const { pickMealPhoto, isPicking, permissionSheetProps } = useMealPhotoPicker();
  const menu = useSheet();

  function setPhoto(photoPath: string | null) {
    const previousPath = getDraft(mealId)?.localPhoto;
    updateDraft(mealId, (draft) => replacePhoto(draft, photoPath));
    deletePhotoIfUnused(photoFiles, previousPath);
  }

  function pickPhoto(source: PhotoSource) {
    void pickMealPhoto(source, { draft: getDraft(mealId) }, (photo) => setPhoto(photo.path));
  }

  const actions: MenuAction[] = [
    { label: 'Camera', icon: 'camera', onPress: () => pickPhoto('camera') },
    { label: 'Library', icon: 'image', onPress: () => pickPhoto('library') },
  ];
  if (hasPhoto) {
    actions.push({
      label: 'Remove photo',
      icon: 'trash',
      destructive: true,
      onPress: () => setPhoto(null),
    });
  }

  return (
    <>
      {hasPhoto ? (
        <IconButton icon="camera" label="Change photo" pending={isPicking} onPress={menu.open} />
      ) : (
        <Button
          label="Add photo"
          icon="camera"
          variant="secondary"
          size="compact"
          pending={isPicking}
          onPress={menu.open}
        />
      )}
      <ActionMenuSheet {...menu.props} title="Meal photo" actions={actions} />
      <PhotoPermissionSheet {...permissionSheetProps} />
    </>
  );
}
