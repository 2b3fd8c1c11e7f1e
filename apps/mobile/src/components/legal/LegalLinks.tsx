import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

const LINKS = [
  { document: 'terms', label: 'Terms' },
  { document: 'privacy', label: 'Privacy' },
] as const;

export function LegalLinks() {
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {LINKS.map(({ document, label }) => (
        <PressableScale
          key={document}
          role="link"
          aria-label={label}
          onPress={() => navigation.navigate('LegalDocument', { document })}
          style={styles.link}
        >
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
