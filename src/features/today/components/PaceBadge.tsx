import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

import type { PaceStatus } from '../helpers/waterStatus';

const APPEARANCES = {
  goalMet: { hue: 'success', icon: 'checkmark', textKey: 'today.goalReached' },
  onPace: { hue: 'success', icon: 'checkmark', textKey: 'today.pace.onPace' },
  behind: { hue: 'warning', icon: null, textKey: 'today.pace.behind' },
  asleep: { hue: 'neutral', icon: 'moon-outline', textKey: 'today.pace.asleep' },
} as const;

interface PaceBadgeProps {
  pace: PaceStatus;
}

export function PaceBadge({ pace }: PaceBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatDeficit } = useFormatters();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const { hue, icon, textKey } = APPEARANCES[pace.type];
  const deficitMl = pace.type === 'behind' ? pace.deficitMl : 0;

  return (
    <View style={[styles.badge, { backgroundColor: palette[hue].tint }]}>
      {icon && <Icon name={icon} size={14} color={palette[hue].text} />}
      <AppText variant="captionStrong" tone={hue} style={styles.text}>
        {t(textKey, { amount: formatDeficit(deficitMl, unit) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.iconTile,
  },
  text: { flexShrink: 1 },
});
