import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { triggerHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/theme';

const MESSAGE = 'Your new limits and reports are ready.';

export function SuccessPanel() {
  const navigation = useNavigation();

  useAnnouncement(MESSAGE);
  useEffect(() => triggerHaptic('success'), []);

  return (
    <EnterAnimation style={styles.panel}>
      <Notice tone="brand" icon="checkCircle" message={MESSAGE} />
      <Button label="Continue" onPress={() => navigation.goBack()} />
    </EnterAnimation>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
