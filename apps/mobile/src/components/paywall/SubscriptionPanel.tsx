import { Linking, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toasts';
import { spacing } from '@/theme';
import { APP_STORE } from '@/utils/appStore';
import { toWallClock } from '@/utils/dates';

function openStoreSubscriptions(): void {
  Linking.openURL(APP_STORE.subscriptionsUrl).catch(() =>
    showErrorToast(`We couldn't open ${APP_STORE.name}.`),
  );
}

export function SubscriptionPanel() {
  const { premiumUntil } = useCurrentUser();

  return (
    <View>
      <View accessible style={styles.status}>
        {premiumUntil && (
          <AppText variant="heading" align="center">
            Active until {toWallClock(premiumUntil).format('MMM D, YYYY')}
          </AppText>
        )}
        <AppText variant="caption" align="center">
          Renews monthly unless you cancel in the store where you subscribed.
        </AppText>
      </View>
      <Button
        label="Manage subscription"
        icon="externalLink"
        variant="secondary"
        onPress={openStoreSubscriptions}
      />
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 2, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
