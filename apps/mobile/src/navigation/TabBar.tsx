import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { triggerHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { useTabBarOffset } from '@/components/ui/useBottomInset';
import { createStyleHook, radius, spacing, TAB_BAR_HEIGHT, useTheme } from '@/theme';

const RECORD_BUTTON_SIZE = 54;

const TAB_ICONS: Partial<Record<string, IconName>> = {
  Feed: 'home',
  Log: 'calendar',
  Reports: 'chart',
  Profile: 'user',
};

type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabBarProps extends BottomTabBarProps {
  onRecordPress: () => void;
}

export function TabBar({ state, navigation, onRecordPress }: TabBarProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const bottomOffset = useTabBarOffset();
  const activeRouteKey = state.routes[state.index]?.key;

  function selectTab(route: TabRoute) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.key === activeRouteKey || event.defaultPrevented) return;
    triggerHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      position={`${index + 1} of ${state.routes.length}`}
      selected={route.key === activeRouteKey}
      onPress={() => selectTab(route)}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View style={[styles.bar, { bottom: bottomOffset }]}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
        <View style={styles.tint} />
      </View>
      <View role="tablist" style={[StyleSheet.absoluteFill, styles.tabList]}>
        <View style={styles.tabGroup}>{tabs.slice(0, middleIndex)}</View>
        <View style={styles.tabGroup}>{tabs.slice(middleIndex)}</View>
      </View>
      {/* A tab list may contain only tabs, so the Record button is a sibling drawn over its gap. */}

      <PressableScale
        aria-label="Record"
        onPress={() => {
          triggerHaptic('selection');
          onRecordPress();
        }}
        style={styles.recordButton}
      >
        <Icon name="plus" size={32} color="background" strokeWidth={2} />
      </PressableScale>
    </View>
  );
}

interface TabProps {
  name: string;
  position: string;
  selected: boolean;
  onPress: () => void;
}

function Tab({ name, position, selected, onPress }: TabProps) {
  const styles = useStyles();
  const icon = TAB_ICONS[name];
  const color = selected ? 'textPrimary' : 'textSecondary';

  return (
    <PressableScale
      role="tab"
      aria-label={name}
      aria-selected={selected}
      // iOS has no trait for the tab role, so VoiceOver would read only the name.
      aria-valuetext={Platform.OS === 'ios' ? `tab, ${position}` : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      {icon && <Icon name={icon} size={24} color={color} strokeWidth={selected ? 2.2 : 1.5} />}
      <AppText
        variant={selected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    ...shadows.floating,
  },
  background: {
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tint: {
    flex: 1,
    // Without a blur target, BlurView is only translucent on Android, and content shows through.
    backgroundColor: Platform.OS === 'android' ? colors.surface : colors.surfaceTranslucent,
  },
  tabList: { flexDirection: 'row', paddingHorizontal: 6, gap: RECORD_BUTTON_SIZE + spacing.md },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
