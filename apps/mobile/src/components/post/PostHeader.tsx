import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme';
import { formatElapsedTime } from '@/utils/dateFormat';

import { PostAuthor } from './PostAuthor';

interface PostHeaderProps {
  post: Post;
  onMenuPress: (post: Post) => void;
}

export function PostHeader({ post, onMenuPress }: PostHeaderProps) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <PressableScale
        accessibilityHint="Opens the profile"
        onPress={() => navigation.navigate('UserProfile', { userId: post.userId })}
        style={styles.author}
      >
        <PostAuthor
          author={post.author}
          elapsedTime={formatElapsedTime(post.createdAt)}
          visibility={post.visibility}
        />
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
