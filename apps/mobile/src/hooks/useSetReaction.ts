import { useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { addReaction, type Post, removeReaction } from '@/api/generated';
import { postKeys, type ReactionKind, removeCachedPosts, updateCachedPost } from '@/api/postCache';
import { useSerialToggle } from '@/api/useSerialToggle';
import { triggerHaptic } from '@/components/ui/haptics';
import { showErrorToast } from '@/components/ui/toasts';

const REACTION_FIELDS = {
  save: { flagField: 'isSaved', countField: 'saves' },
  want: { flagField: 'isWanted', countField: 'wants' },
} as const;

function applyReaction(post: Post, kind: ReactionKind, isSet: boolean): Post {
  const { flagField, countField } = REACTION_FIELDS[kind];
  if (post[flagField] === isSet) return post;

  const count = post.counts[countField] + (isSet ? 1 : -1);
  return { ...post, [flagField]: isSet, counts: { ...post.counts, [countField]: count } };
}

export function useSetReaction(postId: string) {
  const queryClient = useQueryClient();
  const setToggle = useSerialToggle();

  function handleError(error: unknown) {
    showErrorToast(getErrorMessage(error));
    if (hasErrorCode(error, 'not_found')) {
      removeCachedPosts(queryClient, (post) => post.id === postId);
    }
  }

  return function setReaction(kind: ReactionKind, value: boolean) {
    triggerHaptic('selection');
    void setToggle({
      key: `${kind}:${postId}`,
      value,
      applyValue: (isSet) =>
        updateCachedPost(queryClient, postId, (post) => applyReaction(post, kind, isSet)),
      sendValue: async (isSet, { userId }) => {
        await (isSet ? addReaction : removeReaction)(postId, kind, { userId });
        void queryClient.invalidateQueries({ queryKey: postKeys.userList(userId, kind) });
      },
      onError: handleError,
    });
  };
}
