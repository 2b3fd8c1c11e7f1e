import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Mascot, type MascotExpression } from '@/components/ui/Mascot';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/theme';

import { PlanComparison } from './PlanComparison';

// Below this height, the mascot and the large title would push the comparison out of view.
const MIN_HERO_WINDOW_HEIGHT = 720;

interface PaywallLayoutProps {
  title: string;
  mascot: MascotExpression;
  children: ReactNode;
}

export function PaywallLayout({ title, mascot, children }: PaywallLayoutProps) {
  const navigation = useNavigation();
  const hasHero = useWindowDimensions().height >= MIN_HERO_WINDOW_HEIGHT;

  return (
    <Screen
      header={!hasHero && <ScreenHeader variant="close" title={title} />}
      offlineMessage="Connect to subscribe."
      contentStyle={styles.content}
    >
      {hasHero && (
        <View style={styles.hero}>
          <View style={styles.closeButton}>
            <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
          </View>
          <Mascot expression={mascot} size={124} />
          <AppText role="heading" variant="display" align="center" style={styles.title}>
            {title}
          </AppText>
        </View>
      )}
      <PlanComparison />
      <View style={styles.actions}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hero: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  closeButton: { position: 'absolute', top: spacing.md, left: 0 },
  title: { maxWidth: 280 },
  actions: { flexGrow: 1, justifyContent: 'flex-end' },
});
