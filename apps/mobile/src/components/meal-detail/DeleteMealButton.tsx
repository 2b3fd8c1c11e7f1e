import { useMealPostQuery } from '@/api/posts';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';

/** `postId` is undefined when the lookup has not loaded, for example offline. */
function getPostWarning(postId: string | null | undefined): string {
  if (postId === undefined) {
    return 'If you posted it, the post and its comments are deleted too.';
  }
  return postId === null
    ? 'It leaves your Log and your reports.'
    : 'Your post of this meal and its comments are deleted too.';
}

export function DeleteMealButton({ mealId, onDelete }: { mealId: string; onDelete: () => void }) {
  const sheet = useSheet();
  const discardDraft = useDiscardDraft();
  const postId = useMealPostQuery(mealId).data?.postId;

  return (
    <>
      <IconButton icon="trash" label="Delete meal" color="error" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        title="Delete this meal?"
        message={`${getPostWarning(postId)} This can't be undone.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => {
          discardDraft(mealId);
          onDelete();
        }}
      />
    </>
  );
}
