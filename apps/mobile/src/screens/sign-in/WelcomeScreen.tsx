import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppleSignIn } from '@/components/sign-in/AppleSignIn';
import { EmailForm } from '@/components/sign-in/EmailForm';
import { WelcomeIllustration } from '@/components/sign-in/WelcomeIllustration';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import type { RootStackScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { BUTTON_HEIGHT, spacing } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

/** The height of the headline, the e-mail form, the legal texts and their margins. */
const FIXED_CONTENT_HEIGHT = 376;
const APPLE_BUTTON_ROW_HEIGHT = BUTTON_HEIGHT + spacing.md;
const TAGLINE_HEIGHT = 56;
const MIN_ILLUSTRATION_HEIGHT = 100;
const MAX_ILLUSTRATION_HEIGHT = 310;

/** The illustration gets the remaining height. A screen too short for both omits the tagline. */
function useIntroductionLayout(hasAppleButton: boolean) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reservedHeight = FIXED_CONTENT_HEIGHT + (hasAppleButton ? APPLE_BUTTON_ROW_HEIGHT : 0);
  const remainingHeight = height - insets.top - insets.bottom - reservedHeight;
  const hasTagline = remainingHeight >= MIN_ILLUSTRATION_HEIGHT + TAGLINE_HEIGHT;
  const availableHeight = Math.max(
    remainingHeight - (hasTagline ? TAGLINE_HEIGHT : 0),
    MIN_ILLUSTRATION_HEIGHT,
  );

  return {
    hasTagline,
    illustrationHeight: Math.min(availableHeight, MAX_ILLUSTRATION_HEIGHT, width * 0.8),
  };
}

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>) {
  const { appleSignIn } = useServices();
  const insets = useSafeAreaInsets();
  const { hasTagline, illustrationHeight } = useIntroductionLayout(appleSignIn !== null);

  return (
    <Screen
      offlineMessage="Connect to sign in."
      keyboardClearance={BUTTON_HEIGHT + 2 * spacing.xl}
      contentStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <View style={styles.introduction}>
        <WelcomeIllustration height={illustrationHeight} />
        <AppText role="heading" variant="display" align="center" style={styles.headline}>
          Snap your meal.{'\n'}
          <AppText variant="display" color="brand">
            Know your gut.
          </AppText>
        </AppText>
        {hasTagline && (
          <AppText align="center" style={styles.tagline}>
            A photo journal for what you eat and how it feels.
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <EmailForm onCodeSent={(email) => navigation.navigate('CodeEntry', { email })} />
        {appleSignIn && <AppleSignIn service={appleSignIn} />}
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
