import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { MODAL_DISMISS_DELAY_MS, useModalQueue } from './useModalQueue';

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
  /** Moves the sheet above the keyboard and scrolls to the end of the content. */
  endsWithTextInput?: boolean;
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isUserDismissalRef = useRef(false);
  // ActionSheet's swipe gesture retains the callbacks of its first render.
  const latestPropsRef = useRef(props);

  // The last visible props stay rendered during the close animation; null unmounts the sheet.
  const [renderedProps, setRenderedProps] = useState<SheetProps | null>(null);
  if (props.visible && renderedProps !== props) setRenderedProps(props);
  const canPresent = useModalQueue(renderedProps !== null);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const hasOverflow = contentHeight - viewportHeight > 1;

  // ActionSheet repositions itself only when its content resizes. A window resize (split screen,
  // a foldable) therefore toggles a 1 pt spacer.
  const [spacerHeight, setSpacerHeight] = useState(0);
  const windowObserver = (
    <View onLayout={() => setSpacerHeight((height) => 1 - height)} style={styles.windowObserver} />
  );

  useEffect(() => {
    latestPropsRef.current = props;
    if (!props.visible) sheetRef.current?.hide();
    else if (canPresent) sheetRef.current?.show();
  });

  useEffect(() => {
    if (props.visible) Keyboard.dismiss();
  }, [props.visible]);

  useEffect(() => {
    if (!props.endsWithTextInput) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [props.endsWithTextInput]);

  function handleCloseStart() {
    isUserDismissalRef.current = latestPropsRef.current.visible;
  }

  function handleCloseEnd() {
    setRenderedProps(null);
    if (isUserDismissalRef.current) latestPropsRef.current.onClose();
    setTimeout(() => latestPropsRef.current.onClosed?.(), MODAL_DISMISS_DELAY_MS);
  }

  if (!renderedProps) return null;

  const { title, trailing, footer, endsWithTextInput = false, children } = renderedProps;

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      // On iOS the handler treats a keyboard that is closing as open, which makes the sheet jump.
      keyboardHandlerEnabled={endsWithTextInput}
      onBeforeClose={handleCloseStart}
      onClose={handleCloseEnd}
      overlayColor={colors.overlay}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={windowObserver}
    >
      <ScrollView
        ref={scrollRef}
        onAccessibilityEscape={props.onClose}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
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
      {footer ? (
        <View style={[styles.footer, hasOverflow && styles.dividedFooter]}>{footer}</View>
      ) : null}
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
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
}));
