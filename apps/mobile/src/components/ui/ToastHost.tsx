import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyleHook, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastType } from './toasts';

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage type="success" text={text1} visible={isVisible} />
  ),
  error: ({ text1, isVisible }) => <ToastMessage type="error" text={text1} visible={isVisible} />,
};

/** Renders toasts. It must be the last child of the app's root, so that it draws above screens. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

interface ToastMessageProps {
  type: ToastType;
  text: string | undefined;
  visible: boolean;
}

function ToastMessage({ type, text, visible }: ToastMessageProps) {
  const styles = useStyles();

  if (!text) return null;

  return (
    <View accessible role="alert" aria-hidden={!visible} style={[styles.toast, styles[type]]}>
      <Icon name={type === 'success' ? 'checkCircle' : 'error'} size={20} color="background" />
      <AppText variant="bodySmallStrong" color="background" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  success: { backgroundColor: colors.textPrimary },
  error: { backgroundColor: colors.error },
  text: { flexShrink: 1 },
}));
