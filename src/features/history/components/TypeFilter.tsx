import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Chips that overflow a narrow screen scroll to its edges.
  scroller: { marginHorizontal: -SPACE.gutter },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
