import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/theme';

/** The distance between the floating tab bar and the bottom edge of the window. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that keeps scrolled content clear of the system bar and the tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;

  return (isTabScreen ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom) + spacing.xl;
}
