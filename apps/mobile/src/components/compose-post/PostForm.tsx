import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Visibility } from '@/api/generated';
import type { usePublishPost } from '@/api/posts';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { usePostPreferencesStore } from '@/state/postPreferencesStore';
import type { JournalMeal } from '@/state/sync-queue/types';
import { spacing } from '@/theme';
import { createTextSchema } from '@/utils/formSchemas';

import { AiPostQuota } from './AiPostQuota';
import { PostPreview } from './PostPreview';
import { PublishStatus } from './PublishStatus';
import { VisibilityField } from './VisibilityField';

const MAX_CAPTION_LENGTH = 500;

const postSchema = z.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  visibility: z.enum(Visibility),
});

interface PostFormProps {
  meal: JournalMeal;
  publishPost: ReturnType<typeof usePublishPost>;
  onPublished: (postId: string) => void;
}

export function PostForm({ meal, publishPost, onPublished }: PostFormProps) {
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const lastVisibility = usePostPreferencesStore((state) => state.visibility);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postSchema),
    defaultValues: { caption: '', visibility: lastVisibility },
    mode: 'onChange',
  });
  const [caption, visibility] = useWatch({ control, name: ['caption', 'visibility'] });
  const guard = useUnsavedChangesGuard(caption.trim() !== '');

  const submitForm = handleSubmit((values) => {
    usePostPreferencesStore.setState({ visibility: values.visibility });
    publishPost.mutate(
      { mealId: meal.id, ...values },
      {
        onSuccess: (post) => {
          triggerHaptic('success');
          guard.allowRemoval();
          onPublished(post.id);
        },
        onError: () => triggerHaptic('error'),
      },
    );
  });

  return (
    <Screen
      header={<ScreenHeader variant="close" title="New post" />}
      offlineMessage="Posting needs a connection."
      contentStyle={styles.content}
      footer={
        <>
          {isOnline && <PublishStatus syncStatus={meal.syncStatus} error={publishPost.error} />}
          <Button
            label="Post"
            pending={publishPost.isPending}
            disabled={!isOnline || meal.syncStatus !== 'synced'}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {meal.source === 'ai' && <AiPostQuota onUpgrade={() => openPaywall(publishPost.reset)} />}
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        hideLabel
        placeholder="Write a caption (optional)"
        multiline
        maxCharacters={MAX_CAPTION_LENGTH}
        style={styles.caption}
      />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => <VisibilityField value={field.value} onChange={field.onChange} />}
      />
      <PostPreview meal={meal} caption={caption.trim()} visibility={visibility} />
      <ConfirmSheet
        {...guard.sheetProps}
        title="Discard this post?"
        message="Your caption will be lost. The meal stays in your Log."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  caption: { minHeight: 72 },
});
