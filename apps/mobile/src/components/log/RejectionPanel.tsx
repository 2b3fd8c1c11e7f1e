import { StyleSheet, View } from 'react-native';

import { getErrorCodeMessage } from '@/api/errorMessages';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useSheet } from '@/components/ui/useSheet';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { discardOperation } from '@/state/sync-queue/syncQueueStore';
import { spacing } from '@/theme';

interface RejectionPanelProps {
  entryId: string;
  rejectionCode: string;
  onEdit: () => void;
}

export function RejectionPanel({ entryId, rejectionCode, onEdit }: RejectionPanelProps) {
  const discardSheet = useSheet();
  const discardDraft = useDiscardDraft();
  const reason = getErrorCodeMessage(rejectionCode);

  return (
    <View style={styles.panel}>
      <Notice tone="error" icon="error" message={`Not synced. ${reason}`} />
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="secondary"
          size="compact"
          color="error"
          onPress={discardSheet.open}
          style={styles.action}
        />
        <Button label="Edit" size="compact" onPress={onEdit} style={styles.action} />
      </View>
      <ConfirmSheet
        {...discardSheet.props}
        title="Discard this change?"
        message="It's only on this phone. If the entry was synced before, that version stays."
        confirmLabel="Discard change"
        destructive
        onConfirm={() => {
          discardDraft(entryId);
          discardOperation(entryId);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
