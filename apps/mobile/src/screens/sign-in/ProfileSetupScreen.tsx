import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useSignOut } from '@/api/account';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

export function ProfileSetupScreen() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const profileForm = useProfileForm({
    // An invalid text field scrolls into view when it receives the focus; the checkbox does not.
    onInvalid: (errors) => {
      if (!errors.displayName && !errors.handle) scrollRef.current?.scrollToEnd();
    },
  });
  const signOut = useSignOut();

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <Button
          label="Start my journal"
          pending={profileForm.isSubmitting}
          onPress={profileForm.submit}
        />
      }
      offlineMessage="Connect to finish setting up."
      contentStyle={styles.content}
    >
      <View style={styles.section}>
        <AppText role="heading" variant="title">
          Set up your profile
        </AppText>
        <AppText>This is how others see you. Your gut records always stay private.</AppText>
      </View>
      <ProfileFields profileForm={profileForm} />
      <Card style={styles.disclaimer}>
        <AppText variant="bodySmall">{MEDICAL_DISCLAIMER}</AppText>
        <Controller
          control={profileForm.control}
          name="disclaimerAccepted"
          render={({ field, fieldState }) => (
            <Checkbox
              label="I understand and accept"
              checked={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <Button
        label="Use another account"
        variant="text"
        size="compact"
        color="textSecondary"
        onPress={() => void signOut()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  section: { gap: spacing.sm },
  disclaimer: { gap: spacing.xs, paddingBottom: spacing.md },
});
