import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import type { RootStackScreenProps } from '@/navigation/types';
import { BUTTON_HEIGHT, spacing } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

import { EmailForm } from './EmailForm';
import { WelcomeIllustration } from './WelcomeIllustration';

/** The height of the texts, the controls and the system bars; the illustration gets the rest. */
const RESERVED_HEIGHT = 584;
const MIN_ILLUSTRATION_HEIGHT = 150;
const MAX_ILLUSTRATION_HEIGHT = 310;

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>) {
  const { width, height } = useWindowDimensions();
  const availableHeight = Math.max(height - RESERVED_HEIGHT, MIN_ILLUSTRATION_HEIGHT);
  const illustrationHeight = Math.min(availableHeight, MAX_ILLUSTRATION_HEIGHT, width * 0.8);

  return (
    <Screen
      offlineMessage="Connect to sign in."
      keyboardClearance={BUTTON_HEIGHT + 2 * spacing.xl}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <WelcomeIllustration height={illustrationHeight} />
        <AppText role="heading" variant="display" align="center" style={styles.headline}>
          Snap your meal.{'\n'}
          <AppText variant="display" color="brand">
            Know your gut.
          </AppText>
        </AppText>
        <AppText align="center" style={styles.tagline}>
          A photo journal for what you eat and how it feels.
        </AppText>
      </View>
      <View style={styles.actions}>
        <EmailForm onCodeSent={(email) => navigation.navigate('CodeEntry', { email })} />
        <View>
          <AppText variant="caption" align="center" style={styles.disclaimer}>
            {MEDICAL_DISCLAIMER}
          </AppText>
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.lg },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  headline: { marginTop: spacing.md },
  tagline: { maxWidth: 260 },
  actions: { gap: spacing.md },
  disclaimer: { alignSelf: 'center', maxWidth: 305, marginTop: spacing.xs },
});
