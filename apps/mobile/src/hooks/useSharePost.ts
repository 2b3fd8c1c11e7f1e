import { showErrorToast } from '@/components/ui/toasts';
import { createPostLink } from '@/navigation/postLinks';
import { useServices } from '@/services';

export function useSharePost(): (postId: string) => void {
  const { sharing } = useServices();

  return (postId) => {
    sharing
      .shareLink(createPostLink(postId))
      .catch(() => showErrorToast("We couldn't share that. Please try again."));
  };
}
