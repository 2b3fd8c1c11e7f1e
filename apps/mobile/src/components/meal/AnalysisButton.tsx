import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { spacing } from '@/theme';

interface AnalysisButtonProps {
  label: string;
  isPending?: boolean;
  onPress: () => void;
}

function getDisabledReason(isOnline: boolean, remainingCount: number | undefined): string | null {
  if (!isOnline) {
    return 'AI needs a connection.';
  }
  return remainingCount === 0 ? 'No analyses left today. They reset at midnight.' : null;
}

/** A button that uses one AI analysis. It states that cost, or why it is disabled. */
export function AnalysisButton({ label, isPending = false, onPress }: AnalysisButtonProps) {
  const navigation = useNavigation();
  const { plan } = useCurrentUser();
  const remainingCount = useRemainingAnalysisCount();
  const disabledReason = getDisabledReason(useIsOnline(), remainingCount);
  const remainingText = remainingCount ? ` You have ${remainingCount} left today.` : '';
  const hint = isPending ? 'Updating the estimate…' : `Uses one AI analysis.${remainingText}`;

  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon="sparks"
        variant="secondary"
        size="compact"
        color="brand"
        pending={isPending && disabledReason === null}
        disabled={disabledReason !== null}
        onPress={onPress}
      />
      <AppText variant="caption" align="center">
        {disabledReason ?? hint}
      </AppText>
      {remainingCount === 0 && plan === 'free' && (
        <Button
          label="Get more with Premium"
          variant="text"
          size="compact"
          color="brand"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
