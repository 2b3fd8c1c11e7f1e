import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme';
import { getPostTitle, type PostContent } from '@/utils/posts';

import { PostImage } from './PostImage';

const COMPACT_LINE_COUNT = 2;

interface PostSummaryProps {
  post: PostContent;
  /** Uses a smaller title, and truncates the title and the caption. */
  compact?: boolean;
  localPhoto?: string | null;
}

/** The photo, dish name and caption of a post. */
export function PostSummary({ post, compact = false, localPhoto }: PostSummaryProps) {
  const numberOfLines = compact ? COMPACT_LINE_COUNT : undefined;

  return (
    <View>
      <PostImage post={post} size="full" localPhoto={localPhoto} />
      <AppText
        role="heading"
        variant={compact ? 'heading' : 'title'}
        numberOfLines={numberOfLines}
        style={styles.title}
      >
        {getPostTitle(post)}
      </AppText>
      {post.caption !== '' && (
        <AppText variant="bodySmall" numberOfLines={numberOfLines}>
          {post.caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginBottom: 2 },
});
