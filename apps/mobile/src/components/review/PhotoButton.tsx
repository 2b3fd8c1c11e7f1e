import { PhotoMenuSheet } from '@/components/photo/PhotoMenuSheet';
import { PhotoPermissionSheet } from '@/components/photo/PhotoPermissionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import { type PickedPhoto, usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useServices } from '@/services';
import { deletePhotoIfUnused } from '@/state/localPhotos';
import { replacePhoto } from '@/state/meal-drafts/mealDraft';
import { getDraft, updateDraft } from '@/state/meal-drafts/mealDraftStore';

const LABELS = { add: 'Add photo', change: 'Change photo', replace: 'Try another photo' };

interface PhotoButtonProps {
  mealId: string;
  /** Only `change` can also remove the draft's photo. */
  action: keyof typeof LABELS;
}

export function PhotoButton({ mealId, action }: PhotoButtonProps) {
  const { photoFiles } = useServices();
  const menu = useSheet();
  const { pickPhoto, isPicking, permissionSheetProps } = usePhotoPicker('meal', setPhoto);
  const buttonProps = { label: LABELS[action], pending: isPicking, onPress: menu.open };

  function setPhoto(photo: PickedPhoto | null) {
    const previousPath = getDraft(mealId)?.localPhoto;
    updateDraft(mealId, (draft) => replacePhoto(draft, photo?.path ?? null));
    deletePhotoIfUnused(photoFiles, previousPath);
  }

  return (
    <>
      {action === 'change' ? (
        <IconButton icon="camera" {...buttonProps} />
      ) : (
        <Button icon="camera" variant="secondary" size="compact" {...buttonProps} />
      )}
      <PhotoMenuSheet
        {...menu.props}
        title="Meal photo"
        onSelectSource={(source) => pickPhoto(source, { draft: getDraft(mealId) })}
        onRemove={action === 'change' ? () => setPhoto(null) : undefined}
      />
      <PhotoPermissionSheet {...permissionSheetProps} />
    </>
  );
}
