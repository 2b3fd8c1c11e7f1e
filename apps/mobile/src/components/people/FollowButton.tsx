import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/api/account';
import type { ProfileSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToggleFollow } from '@/hooks/useToggleFollow';

/** Renders nothing for the current user. */
export function FollowButton({ user }: { user: ProfileSummary }) {
  const toggleFollow = useToggleFollow();
  const isOnline = useIsOnline();
  const isCurrentUser = useCurrentUser().id === user.id;
  const label = user.isFollowing ? 'Following' : 'Follow';

  if (isCurrentUser) return null;

  return (
    <Button
      label={label}
      aria-label={`${label} ${user.displayName}`}
      variant={user.isFollowing ? 'secondary' : 'primary'}
      size="compact"
      disabled={!isOnline}
      onPress={() => void toggleFollow(user)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Fits both labels, so that a tap does not shift the layout.
  button: { minWidth: 100 },
});
