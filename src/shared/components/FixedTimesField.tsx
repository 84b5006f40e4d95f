import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_TIME_COUNT } from '@/domain/limits';
import type { TimeOfDay } from '@/domain/model';
import { validateFixedTimes } from '@/domain/validation';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { TimePicker } from './TimePicker';
import { Touchable } from './Touchable';
import { useFormatters } from '../hooks/useFormatters';
import { useAppTheme } from '../providers/AppThemeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

interface FixedTimesFieldProps {
  times: readonly TimeOfDay[];
  minCount: number;
  /** Where the picker starts when the list is empty. */
  defaultTime: TimeOfDay;
  /** Receives the sorted list, valid or not. Check it with `validateFixedTimes` before saving. */
  onChange: (times: TimeOfDay[]) => void;
}

export function FixedTimesField({
  times,
  minCount,
  defaultTime,
  onChange,
}: FixedTimesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatTimeOfDay } = useFormatters();
  /** An index of `times.length` adds a time. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const error = validateFixedTimes(times, minCount);
  const omitTime = (omittedIndex: number): TimeOfDay[] =>
    times.filter((_, index) => index !== omittedIndex);

  return (
    <View style={styles.field}>
      <View style={styles.times}>
        {times.map((time, index) => (
          <View
            key={`${time}-${index}`}
            style={[
              styles.time,
              { backgroundColor: palette.surface, borderColor: palette.outline },
            ]}
          >
            <Touchable
              label={t('common.fixedTimes.change', { time: formatTimeOfDay(time) })}
              onPress={() => setEditedIndex(index)}
              style={styles.timeText}
            >
              <AppText variant="bodyStrong">{formatTimeOfDay(time)}</AppText>
            </Touchable>
            <Touchable
              label={t('common.fixedTimes.remove', { time: formatTimeOfDay(time) })}
              onPress={() => onChange(omitTime(index))}
              style={styles.remove}
            >
              <Icon name="close" size={17} color={palette.secondary} />
            </Touchable>
          </View>
        ))}
        <Button
          title={t('common.fixedTimes.add')}
          variant="plain"
          icon="add"
          isCompact
          onPress={() => setEditedIndex(times.length)}
          style={[styles.add, { borderColor: palette.neutral.fill }]}
        />
      </View>
      <FieldError
        message={
          error && t(`common.fixedTimes.${error}`, { count: minCount, max: MAX_FIXED_TIME_COUNT })
        }
      />
      {editedIndex !== null && (
        <TimePicker
          title={t('common.fixedTimes.pickerTitle')}
          value={times[editedIndex] ?? times.at(-1) ?? defaultTime}
          onChange={(time) => onChange([...omitTime(editedIndex), time].sort())}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  time: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.control },
  timeText: { justifyContent: 'center', paddingLeft: 14 },
  remove: { alignItems: 'center', justifyContent: 'center' },
  add: { minHeight: 46, borderWidth: 1, borderStyle: 'dashed' },
});
