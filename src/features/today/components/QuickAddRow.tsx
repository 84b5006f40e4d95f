import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertFromMl } from '@/domain/volume';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import { logWater } from '@/store/logActions';

const ICON_SIZE = 28;
const MAX_TEXT_SCALE = 1.6;
/** A small, a medium and a tall glass. */
const GLASS_PATHS = [
  'M6.5 12h15l-1.6 12.3q-.3 2.2-2.4 2.2h-7q-2.1 0-2.4-2.2Z',
  'M5.5 7h17l-1.9 17.3q-.3 2.2-2.4 2.2h-8.4q-2.1 0-2.4-2.2Z',
  'M4.5 1.5h19l-2.4 22.8q-.3 2.2-2.4 2.2h-9.4q-2.1 0-2.4-2.2Z',
];

export function QuickAddRow(): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { palette, isLargeText } = useAppTheme();
  const { formatNumber, formatVolume } = useFormatters();
  const { quickAddMl, unitVolume: unit } = useStoreState((state) => state.profile);
  const tileStyle = [styles.tile, isLargeText && styles.wideTile];

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {quickAddMl.map((amountMl, index) => (
        <Touchable
          key={index}
          label={t('today.addAmount', { amount: formatVolume(amountMl, unit) })}
          onPress={() => logWater(store, amountMl)}
          style={[tileStyle, { backgroundColor: palette.water.tint }]}
        >
          <Svg width={ICON_SIZE} height={ICON_SIZE}>
            <Path
              d={GLASS_PATHS[quickAddMl.filter((otherMl) => otherMl < amountMl).length]}
              fill={palette.water.highlight}
              fillOpacity={0.6}
              stroke={palette.water.text}
              strokeWidth={1.8}
              strokeLinejoin="round"
            />
          </Svg>
          <AppText variant="bodyStrong" maxScale={MAX_TEXT_SCALE} tone="water" isCentered>
            {formatNumber(convertFromMl(amountMl, unit))}
            <AppText variant="caption" maxScale={MAX_TEXT_SCALE} tone="water">{` ${unit}`}</AppText>
          </AppText>
        </Touchable>
      ))}
      <Touchable
        label={t('today.otherLabel')}
        onPress={() => router.navigate('/log/water')}
        style={[tileStyle, { backgroundColor: palette.inset }]}
      >
        <Icon name="add" size={ICON_SIZE} color={palette.foreground} />
        <AppText variant="bodyStrong" maxScale={MAX_TEXT_SCALE}>
          {t('today.other')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrappingRow: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  wideTile: { flexBasis: '40%' },
});
