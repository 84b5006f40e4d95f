import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProteinPreset } from '@/domain/model';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Group } from '@/shared/components/Group';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';

interface PresetGridProps {
  onLog: (preset: ProteinPreset) => void;
}

export function PresetGrid({ onLog }: PresetGridProps): ReactNode {
  const { t } = useTranslation();
  const { palette, isLargeText } = useAppTheme();
  const { formatAmount } = useFormatters();
  const presets = useStoreState((state) => state.presets);
  const [isEditRequested, setIsEditRequested] = useState(false);
  const isEditing = isEditRequested && presets.length > 0;
  const tileStyle = [styles.tile, isLargeText && styles.fullWidthTile];

  function selectPreset(preset: ProteinPreset): void {
    if (isEditing) router.navigate({ pathname: '/log/preset', params: { id: preset.id } });
    else onLog(preset);
  }

  function openNewPreset(): void {
    setIsEditRequested(false);
    router.navigate('/log/preset');
  }

  const editButton = presets.length > 0 && (
    <Button
      title={t(isEditing ? 'common.done' : 'logging.presets.edit')}
      label={t(isEditing ? 'common.done' : 'logging.presets.editLabel')}
      variant="plain"
      isCompact
      onPress={() => setIsEditRequested(!isEditing)}
      style={styles.editButton}
    />
  );
  return (
    <Group
      title={t(isEditing ? 'logging.presets.editingHeading' : 'logging.presets.heading')}
      accessory={editButton}
    >
      <View style={styles.grid}>
        {presets.map((preset) => (
          <Touchable
            key={preset.id}
            label={t(isEditing ? 'logging.presets.editItem' : 'logging.presets.logItem', {
              label: preset.label,
              amount: formatAmount(preset.grams, 'g'),
            })}
            onPress={() => selectPreset(preset)}
            style={[tileStyle, { backgroundColor: palette.protein.tint }]}
          >
            <View style={styles.amountRow}>
              <AppText variant="bodyStrong" tone="protein">
                {formatAmount(preset.grams, 'g')}
              </AppText>
              {isEditing && <Icon name="pencil" size={16} color={palette.protein.text} />}
            </View>
            <AppText variant="label">{preset.label}</AppText>
          </Touchable>
        ))}
        <Button
          title={t('logging.presets.add')}
          icon="add"
          variant="plain"
          isCompact
          onPress={openNewPreset}
          style={[tileStyle, styles.addTile, { borderColor: palette.neutral.fill }]}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  fullWidthTile: { flexBasis: '100%' },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
  amountRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { marginVertical: -SPACE.sm },
});
