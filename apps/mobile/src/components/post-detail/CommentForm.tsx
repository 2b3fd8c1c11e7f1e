import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { useCreateComment } from '@/api/comments';
import { getErrorMessage } from '@/api/errorMessages';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { spacing } from '@/theme';
import { countCharacters } from '@/utils/text';

const MAX_COMMENT_LENGTH = 300;
const INPUT_HEIGHT = 50;
const SEND_BUTTON_SIZE = 52;

export interface CommentFormHandle {
  focusInput: () => void;
  /** Lets the screen close without the question about an unsent comment. */
  allowRemoval: () => void;
}

interface CommentFormProps {
  createComment: ReturnType<typeof useCreateComment>;
  ref: Ref<CommentFormHandle>;
}

export function CommentForm({ createComment, ref }: CommentFormProps) {
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [body, setBody] = useState('');
  const characterCount = countCharacters(body);
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;
  const guard = useUnsavedChangesGuard(characterCount > 0 || createComment.isPending);

  useImperativeHandle(ref, () => ({
    focusInput: () => inputRef.current?.focus(),
    allowRemoval: guard.allowRemoval,
  }));

  function sendComment() {
    createComment.mutate(body.trim(), {
      onSuccess: () => triggerHaptic('success'),
      onError: (_error, sentBody) => {
        // Text that was typed during the request stays in the field.
        setBody((newBody) => `${sentBody} ${newBody}`.trimEnd());
        triggerHaptic('error');
      },
    });
    setBody('');
  }

  function getFieldError() {
    if (isTooLong) return `Use ${MAX_COMMENT_LENGTH} characters or fewer.`;
    const hasSendFailed = createComment.isError && body.startsWith(createComment.variables);
    return hasSendFailed ? getErrorMessage(createComment.error) : undefined;
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={inputRef}
        label="Add a comment"
        hideLabel
        placeholder={isOnline ? 'Add a comment' : 'Go online to comment'}
        value={body}
        onChangeText={setBody}
        multiline
        readOnly={!isOnline && body === ''}
        maxCharacters={characterCount > 0 ? MAX_COMMENT_LENGTH : undefined}
        error={getFieldError()}
        containerStyle={styles.field}
        style={[styles.input, body === '' && styles.emptyInput]}
      />
      <IconButton
        icon="arrowUp"
        label="Send comment"
        variant="filled"
        pending={createComment.isPending}
        disabled={!isOnline || characterCount === 0 || isTooLong}
        onPress={sendComment}
        style={styles.sendButton}
      />
      <ConfirmSheet
        {...guard.sheetProps}
        title="Discard your comment?"
        message="It hasn't been sent yet."
        cancelLabel="Keep writing"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: INPUT_HEIGHT, maxHeight: 120 },
  // A multiline input does not always return to one line when its text is cleared.
  emptyInput: { height: INPUT_HEIGHT },
  sendButton: { width: SEND_BUTTON_SIZE, height: SEND_BUTTON_SIZE },
});
