import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

const TABS = [
  { routeName: 'index', titleKey: 'today', icon: 'water' },
  { routeName: 'supplements', titleKey: 'supplements', icon: 'capsule' },
  { routeName: 'history', titleKey: 'history', icon: 'calendar-clear' },
  { routeName: 'insights', titleKey: 'insights', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // A list scrolls to its top when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, titleKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(`common.tabs.${titleKey}`)}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={isSelected ? palette.foreground : palette.secondary}
            />
            <AppText variant="tabLabel" tone={isSelected ? 'neutral' : 'secondary'}>
              {t(`common.tabs.${titleKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: SPACE.xs },
});
