import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { spacing } from '@/theme';

import { PostAuthor } from './PostAuthor';

interface PostHeaderProps {
  post: Post;
  onMenuPress: (post: Post) => void;
}

export function PostHeader({ post, onMenuPress }: PostHeaderProps) {
  const navigation = useNavigation();
  const elapsedTime = useElapsedTime(post.createdAt);

  return (
    <View style={styles.header}>
      <PressableScale
        accessibilityHint="Opens the profile"
        onPress={() => navigation.navigate('UserProfile', { userId: post.userId })}
        style={styles.author}
      >
        <PostAuthor author={post.author} elapsedTime={elapsedTime} visibility={post.visibility} />
      </PressableScale>
      <IconButton
        icon="more"
        label="Post options"
        variant="plain"
        onPress={() => onMenuPress(post)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1 },
  menuButton: { marginEnd: -spacing.sm },
});
