import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { formatCount } from '@/utils/text';

export function IngredientsHeading({ plantCount }: { plantCount: number }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        Ingredients
      </AppText>
      {plantCount > 0 && <Badge icon="leaf" label={formatCount(plantCount, 'plant')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
