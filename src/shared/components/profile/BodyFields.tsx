import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_LEVELS, type ActivityLevel, WEIGHT_UNITS } from '@/domain/model';

import { useHaptics } from '../../hooks/useHaptics';
import type { WeightField } from '../../hooks/useWeightField';
import { useAppTheme } from '../../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AmountField } from '../AmountField';
import { Group } from '../Group';
import { Icon, type IconName } from '../Icon';
import { ItemRow } from '../ItemRow';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';

const ACTIVITY_ICONS: Record<ActivityLevel, IconName> = {
  low: 'walk-outline',
  moderate: 'bicycle-outline',
  high: 'fitness-outline',
};

interface BodyFieldsProps {
  weight: WeightField;
  activity: ActivityLevel;
  onChangeActivity: (activity: ActivityLevel) => void;
}

/** The weight and activity level that the suggested goals derive from. */
export function BodyFields({ weight, activity, onChangeActivity }: BodyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const playHaptic = useHaptics();
  const checkMark = <Icon name="checkmark-circle" size={24} color={palette.foreground} />;

  function selectActivity(level: ActivityLevel): void {
    playHaptic('selection');
    onChangeActivity(level);
  }

  return (
    <>
      <Group title={t('profile.weight')}>
        <AmountField label={t('profile.weight')} field={weight} stepSize={1} />
        <SegmentedControl
          label={t('profile.weightUnit')}
          options={WEIGHT_UNITS}
          value={weight.unit}
          getOptionLabel={(unit) => unit}
          onChange={weight.setUnit}
        />
      </Group>
      <Group title={t('profile.activity')}>
        <View role="radiogroup" aria-label={t('profile.activity')} style={styles.options}>
          {ACTIVITY_LEVELS.map((level) => (
            <Touchable
              key={level}
              role="radio"
              label={t(`profile.activityLevel.${level}`)}
              accessibilityHint={t(`profile.activityHint.${level}`)}
              aria-checked={level === activity}
              onPress={() => selectActivity(level)}
              style={[
                level === activity ? styles.selectedOption : styles.option,
                {
                  backgroundColor: palette.surface,
                  borderColor: level === activity ? palette.foreground : palette.outline,
                },
              ]}
            >
              <ItemRow
                icon={ACTIVITY_ICONS[level]}
                title={t(`profile.activityLevel.${level}`)}
                subtitle={t(`profile.activityHint.${level}`)}
                accessory={level === activity && checkMark}
              />
            </Touchable>
          ))}
        </View>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.gap },
  option: { padding: 1, borderWidth: 1, borderRadius: RADIUS.card },
  selectedOption: { borderWidth: 2, borderRadius: RADIUS.card },
});
