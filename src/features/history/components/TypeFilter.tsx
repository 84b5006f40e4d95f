import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LogType } from '@/domain/model';
import { Chip } from '@/shared/components/Chip';
import { LOG_TYPE_ICONS } from '@/shared/components/Icon';
import { SPACE } from '@/shared/theme/metrics';

const LOG_TYPES: LogType[] = ['water', 'protein', 'dose'];

interface TypeFilterProps {
  /** Null shows every type. */
  value: LogType | null;
  onChange: (value: LogType | null) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {LOG_TYPES.map((type) => (
        <Chip
          key={type}
          title={t(`history.type.${type}`)}
          icon={LOG_TYPE_ICONS[type]}
          hue={type}
          isSelected={type === value}
          onPress={() => onChange(type === value ? null : type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
