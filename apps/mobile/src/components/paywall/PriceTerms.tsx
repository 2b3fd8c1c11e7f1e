import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { typography } from '@/theme';

export function PriceTerms({ price }: { price: string | undefined }) {
  return (
    <View accessible style={styles.container}>
      {price ? (
        <AppText variant="bodySmall" align="center" style={styles.price}>
          <AppText variant="heading">{price}</AppText> a month
        </AppText>
      ) : (
        <Skeleton width={130} height={typography.heading.lineHeight} />
      )}
      <AppText variant="caption" align="center">
        Renews monthly until you cancel in the store.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  price: { lineHeight: typography.heading.lineHeight },
});
