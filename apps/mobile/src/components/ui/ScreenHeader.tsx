import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** `large` is the title of a tab; `back` and `close` start with that button. */
  variant?: 'large' | 'back' | 'close';
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ variant = 'back', title, children, trailing }: ScreenHeaderProps) {
  const { goBack } = useNavigation();

  return (
    <View style={styles.header}>
      {variant === 'back' && <IconButton icon="chevronLeft" label="Back" onPress={goBack} />}
      {variant === 'close' && <IconButton icon="close" label="Close" onPress={goBack} />}
      <View style={styles.title}>
        {children ??
          (title ? (
            <AppText
              role="heading"
              variant={variant === 'large' ? 'display' : 'heading'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
            >
              {title}
            </AppText>
          ) : null)}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
