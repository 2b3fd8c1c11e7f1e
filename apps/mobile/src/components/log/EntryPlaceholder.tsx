import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { radius, spacing } from '@/theme';

interface EntryPlaceholderProps {
  isPending: boolean;
  isMissing: boolean;
  refetch: () => unknown;
}

/** The screen of a meal or gut record that is loading, failed to load or no longer exists. */
export function EntryPlaceholder({ isPending, isMissing, refetch }: EntryPlaceholderProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      {isPending && (
        <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton width="60%" height={31} />
          <Skeleton width="40%" height={20} />
          <Skeleton height={300} radius={radius.card} />
        </View>
      )}
      {isMissing && (
        <StateView
          title="This entry is gone"
          message="It's no longer in your Log."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {!isPending && !isMissing && <LoadErrorView onRetry={refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
