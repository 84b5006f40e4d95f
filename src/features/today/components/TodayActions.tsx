import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import type { AppState } from '@/store/appStore';
import { selectIsMutedToday, selectStreakDayCount } from '@/store/selectors';

const BELL_APPEARANCES = {
  on: { icon: 'notifications-outline', variant: 'plain', hue: 'neutral' },
  muted: { icon: 'notifications-off-outline', variant: 'plain', hue: 'neutral' },
  blocked: { icon: 'notifications-off', variant: 'tinted', hue: 'warning' },
} as const;

function selectBellStatus(state: AppState): keyof typeof BELL_APPEARANCES {
  const { notificationPermission } = state;
  if (notificationPermission === 'denied' || notificationPermission === 'undetermined')
    return 'blocked';
  return selectIsMutedToday(state) ? 'muted' : 'on';
}

export function TodayActions(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatNumber } = useFormatters();
  const streakDayCount = useStoreState(selectStreakDayCount);
  const bellStatus = useStoreState(selectBellStatus);

  return (
    <View style={styles.actions}>
      {streakDayCount > 0 && (
        <Touchable
          label={t('today.streak', { count: streakDayCount })}
          onPress={() => router.navigate('/insights')}
          style={styles.streakButton}
        >
          <View style={[styles.streak, { backgroundColor: palette.surface }]}>
            <Icon name="flame" size={16} color={palette.protein.fill} />
            <AppText variant="label" maxScale={1.2}>
              {formatNumber(streakDayCount)}
            </AppText>
          </View>
        </Touchable>
      )}
      <IconButton
        {...BELL_APPEARANCES[bellStatus]}
        label={t(`today.bell.${bellStatus}`)}
        onPress={() => router.navigate('/reminders')}
      />
      <IconButton
        icon="settings-outline"
        label={t('today.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -SPACE.sm },
  streakButton: { justifyContent: 'center', marginRight: SPACE.xs },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
