import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';

// iOS dismisses a modal asynchronously after it unmounts and cannot present another meanwhile.
const MODAL_DISMISS_DELAY_MS = 80;

interface SheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet by a swipe, the backdrop or Android's back button. */
  onClose: () => void;
  /** Called after every close, once a picker, toast or another sheet can be presented. */
  onClosed?: () => void;
  title?: string;
  trailing?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  const isUserDismissalRef = useRef(false);
  // ActionSheet's swipe gesture retains the callbacks of its first render.
  const latestPropsRef = useRef(props);

  // The last visible props stay rendered during the close animation; null unmounts the sheet.
  const [renderedProps, setRenderedProps] = useState<SheetProps | null>(null);
  if (props.visible && renderedProps !== props) setRenderedProps(props);

  // ActionSheet repositions itself only when its content resizes. A window resize (split screen,
  // a foldable) therefore toggles a 1 pt spacer.
  const [spacerHeight, setSpacerHeight] = useState(0);
  const windowObserver = (
    <View onLayout={() => setSpacerHeight((height) => 1 - height)} style={styles.windowObserver} />
  );

  useEffect(() => {
    latestPropsRef.current = props;
    if (props.visible) sheetRef.current?.show();
    else sheetRef.current?.hide();
  });

  useEffect(() => {
    if (props.visible) Keyboard.dismiss();
  }, [props.visible]);

  function handleCloseStart() {
    isUserDismissalRef.current = latestPropsRef.current.visible;
  }

  function handleCloseEnd() {
    setRenderedProps(null);
    if (isUserDismissalRef.current) latestPropsRef.current.onClose();
    setTimeout(() => latestPropsRef.current.onClosed?.(), MODAL_DISMISS_DELAY_MS);
  }

  if (!renderedProps) return null;

  const { title, trailing, footer, children } = renderedProps;

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      onBeforeClose={handleCloseStart}
      onClose={handleCloseEnd}
      overlayColor={colors.overlay}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={windowObserver}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {title ? (
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: spacerHeight }} />
    </ActionSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  windowObserver: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  indicator: { width: 40, height: 4, marginTop: 10, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
