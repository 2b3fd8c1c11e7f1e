import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { useDeleteAccount } from '@/api/accountData';
import { DeletionSheet } from '@/components/settings/DeletionSheet';
import { ExportRow } from '@/components/settings/ExportRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useSheet } from '@/components/ui/useSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

const DELETED_DATA_LABELS = [
  'Your meals, photos and gut records',
  'Your posts, comments and saves',
  'Your profile, handle and followers',
];

export function DeleteAccountScreen() {
  const { handle } = useCurrentUser();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const sheet = useSheet();
  const [inputText, setInputText] = useState('');
  const typedHandle = inputText.trim().replace(/^@/, '');
  const canDelete = isOnline && typedHandle.toLowerCase() === handle?.toLowerCase();

  function handleConfirm() {
    showOutcomeToast(deleteAccount.mutateAsync(typedHandle), 'Your account is deleted');
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      offlineMessage="Deleting needs a connection."
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          disabled={!canDelete}
          pending={deleteAccount.isPending}
          onPress={sheet.open}
        />
      }
    >
      <View style={styles.content}>
        <View style={styles.consequences}>
          <AppText role="heading" variant="title">
            {"This can't be undone"}
          </AppText>
          <AppText>All of this disappears at once and is erased within 30 days:</AppText>
          {DELETED_DATA_LABELS.map((label) => (
            <View key={label} style={styles.consequence}>
              <Icon name="trash" size={20} color="error" />
              <AppText color="textPrimary" style={styles.consequenceLabel}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <TextField
          label="Your handle"
          hint={`Type ${handle} to confirm.`}
          icon="atSign"
          value={inputText}
          onChangeText={setInputText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SettingsSection title="Want a copy first?">
          <ListCard>
            <ExportRow />
          </ListCard>
        </SettingsSection>
      </View>
      <DeletionSheet sheet={sheet} onConfirm={handleConfirm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  consequences: { gap: spacing.md },
  consequence: { flexDirection: 'row', gap: spacing.md },
  consequenceLabel: { flex: 1 },
});
