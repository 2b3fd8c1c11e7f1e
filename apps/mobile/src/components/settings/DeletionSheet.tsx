import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { useSheet } from '@/components/ui/useSheet';
import { spacing } from '@/theme';
import { APP_STORE } from '@/utils/appStore';

interface DeletionSheetProps {
  sheet: ReturnType<typeof useSheet>;
  onConfirm: () => void;
}

/** Shown on every plan: a subscription with a failed payment reads as Free and can still renew. */
export function DeletionSheet({ sheet, onConfirm }: DeletionSheetProps) {
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  return (
    <Sheet
      {...sheet.props}
      title="Before you go"
      footer={
        <>
          <Button
            label="Delete forever"
            variant="destructive"
            onPress={() => sheet.close(onConfirm)}
          />
          <Button label="Keep my account" variant="secondary" onPress={() => sheet.close()} />
        </>
      }
    >
      <View style={styles.content}>
        <AppText>
          {`Deleting your account doesn't cancel a subscription. If you have one, cancel it in ${APP_STORE.name} or you'll keep being charged.`}
        </AppText>
        <ListCard>
          <ListRow
            role="link"
            icon="creditCard"
            tone="warning"
            title="Manage subscription"
            subtitle={
              hasLinkFailed ? `That didn't open. Go to ${APP_STORE.name} directly.` : undefined
            }
            trailing={<Icon name="externalLink" size={18} color="textTertiary" />}
            onPress={() =>
              void Linking.openURL(APP_STORE.subscriptionsUrl).catch(() => setHasLinkFailed(true))
            }
          />
        </ListCard>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
