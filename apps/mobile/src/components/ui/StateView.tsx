import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { EnterAnimation } from './EnterAnimation';
import { Mascot, type MascotExpression } from './Mascot';

const COMPACT_WINDOW_HEIGHT = 700;

interface StateViewProps {
  mascot?: MascotExpression;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; pending?: boolean };
  children?: ReactNode;
}

/** The empty, error or offline state of a screen, list or sheet. */
export function StateView({ mascot, title, message, action, children }: StateViewProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <EnterAnimation style={[styles.container, isCompact && styles.compactContainer]}>
      <Mascot expression={mascot} size={isCompact ? 88 : 140} />
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </AppText>
      <AppText align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </EnterAnimation>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.sm },
  message: { maxWidth: 280 },
  action: { minWidth: 240, marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
