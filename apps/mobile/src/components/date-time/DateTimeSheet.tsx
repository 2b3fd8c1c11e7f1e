import { type ReactNode, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useModalQueue } from '@/components/ui/useModalQueue';
import type { DateTimePickerProps } from '@/services';
import { createStyleHook, radius, spacing } from '@/theme';

interface DateTimeSheetProps extends Omit<DateTimePickerProps, 'mode' | 'maximumDate'> {
  renderInput: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/**
 * Presents an inline date and time input as a modal picker. It cannot be a `Sheet`, whose pan
 * gesture is always enabled and takes vertical drags away from the wheels of the iOS picker.
 */
export function DateTimeSheet({ title, initialValue, onClose, renderInput }: DateTimeSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canPresent = useModalQueue(true);
  const [value, setValue] = useState(initialValue);
  const cancelSelection = () => onClose(null);

  return (
    <Modal visible={canPresent} transparent animationType="fade" onRequestClose={cancelSelection}>
      <View onAccessibilityEscape={cancelSelection} style={styles.overlay}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={cancelSelection}
          style={styles.backdrop}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {renderInput(value, setValue)}
          <Button label="Done" onPress={() => onClose(value)} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.overlay },
  backdrop: { flex: 1 },
  sheet: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
