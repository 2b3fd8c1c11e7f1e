import { Pressable, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSheet } from '@/components/ui/useSheet';
import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

import { useDevFlag } from '../devFlags';
import { BillingSection } from './BillingSection';
import { ModelModeSection } from './ModelModeSection';
import { PushSection } from './PushSection';
import { TestLoginSection } from './TestLoginSection';

function PermissionSection() {
  const [isDenied = false, setIsDenied] = useDevFlag('dev-permission-denied');
  return (
    <ListCard>
      <SwitchRow title="Deny camera and photos" value={isDenied} onValueChange={setIsDenied} />
    </ListCard>
  );
}

export function DevMenu() {
  const styles = useStyles();
  const sheet = useSheet();
  const [isHidden = true] = useDevFlag('dev-menu-hidden');

  if (isHidden) {
    return null;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={sheet.open}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      <Sheet {...sheet.props} title="Developer menu">
        <View style={styles.sections}>
          <TestLoginSection closeMenu={sheet.close} />
          <ModelModeSection />
          <BillingSection />
          <PermissionSection />
          <PushSection closeMenu={sheet.close} />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The handle stays inside the screen margin, where the app has no controls.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
  },
  handleBar: {
    flex: 1,
    width: 6,
    borderRadius: radius.round,
    backgroundColor: colors.textTertiary,
  },
  sections: { gap: spacing.xl },
}));
