import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VOLUME_UNITS } from '@/domain/model';
import { convertFromMl } from '@/domain/volume';
import { Group } from '@/shared/components/Group';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateProfile } from '@/store/profileActions';

export function LoggingGroup(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { formatNumber } = useFormatters();
  const { unitVolume, quickAddMl, haptics } = useStoreState((state) => state.profile);

  const unitControl = (
    <View style={styles.unitControl}>
      <SegmentedControl
        label={t('profile.volumeUnit')}
        options={VOLUME_UNITS}
        value={unitVolume}
        getOptionLabel={(unit) => unit}
        onChange={(unit) => updateProfile(store, { unitVolume: unit })}
      />
    </View>
  );
  return (
    <Group title={t('settings.logging')}>
      <RowCard>
        <ItemRow icon="flask-outline" title={t('profile.volumeUnit')} accessory={unitControl} />
        <ItemRow
          icon="water-outline"
          title={t('settings.quickAdd')}
          value={quickAddMl
            .map((amountMl) => formatNumber(convertFromMl(amountMl, unitVolume)))
            .join(' · ')}
          hasChevron
          onPress={() => router.navigate('/settings/quick-add')}
        />
        <ItemRow
          icon="grid-outline"
          title={t('settings.widgets')}
          hasChevron
          onPress={() => router.navigate('/widgets')}
        />
        <SwitchRow
          icon="pulse-outline"
          title={t('settings.haptics')}
          isOn={haptics}
          onChange={(isOn) => updateProfile(store, { haptics: isOn })}
        />
      </RowCard>
    </Group>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 116 },
});
