import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/theme';

import { AvatarField } from './AvatarField';
import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from './profileSchema';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ profileForm }: { profileForm: ProfileForm }) {
  const { control, setFocus, isSubmitting } = profileForm;
  const displayName = useWatch({ control, name: 'displayName' });
  const { value: avatar, onChange: setAvatar } = useController({ control, name: 'avatar' }).field;

  return (
    <View style={styles.fields}>
      <AvatarField
        displayName={displayName}
        value={avatar}
        onChange={setAvatar}
        disabled={isSubmitting}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        icon="user"
        placeholder="Your name"
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        icon="atSign"
        placeholder="your_handle"
        hint={`${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} letters, digits or underscores`}
        maxCharacters={MAX_HANDLE_LENGTH}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
