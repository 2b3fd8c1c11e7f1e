import { type ReactNode, type RefObject, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyleHook, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { StatusBarScrim } from './StatusBarScrim';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls and applies `useBottomInset` itself. */
  scrollable?: boolean;
  /** Applies the horizontal screen margin to the content. Defaults to `scrollable`. */
  padded?: boolean;
  /** Starts the content under the status bar, unless the offline banner is shown. */
  edgeToEdge?: boolean;
  /** Shrinks a screen that is not `scrollable` to the area above the keyboard. */
  avoidsKeyboard?: boolean;
  /** The space kept visible below the caret of a focused field. */
  keyboardClearance?: number;
  /** The second sentence of the offline banner. */
  offlineMessage?: string;
  /** Enables pull to refresh; the spinner stays until the returned promise settles. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

export function Screen({
  children,
  header,
  footer,
  scrollable = true,
  padded = scrollable,
  edgeToEdge = false,
  avoidsKeyboard = false,
  keyboardClearance = 2 * spacing.xl,
  offlineMessage,
  onRefresh,
  contentStyle,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: edgeToEdge && isOnline ? 0 : insets.top }]}
    >
      {!isOnline && <OfflineBanner message={offlineMessage} />}
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + keyboardClearance}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            { paddingBottom: footer ? spacing.xl : bottomInset },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, padded && styles.padded, contentStyle]}>{children}</View>
      )}
      {edgeToEdge && <StatusBarScrim />}
      {footer ? (
        <KeyboardStickyView
          enabled={scrollable}
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.screen },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));
