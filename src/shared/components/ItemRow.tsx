import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useAppTheme } from '../providers/AppThemeProvider';
import { SPACE } from '../theme/metrics';
import type { HueName } from '../theme/palette';

interface ItemRowProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  subtitle?: string;
  /** Text at the end of the row. With large text it moves below the title. */
  value?: string;
  /** A `secondary` value is a quiet summary. Any other tone is bold. */
  valueTone?: Tone;
  /** A control or mark at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** A row for `RowCard`. With `onPress` it is one button, labelled with all of its text. */
export function ItemRow({
  icon,
  hue = 'neutral',
  title,
  subtitle,
  value,
  valueTone = 'secondary',
  accessory,
  hasChevron = false,
  onPress,
}: ItemRowProps): ReactNode {
  const { palette, isLargeText } = useAppTheme();
  const valueText = value !== undefined && (
    <AppText
      variant={valueTone === 'secondary' ? 'caption' : 'bodyStrong'}
      tone={valueTone}
      style={!isLargeText && styles.trailingValue}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {!isLargeText && <IconTile icon={icon} hue={hue} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={hue === 'danger' ? 'danger' : 'neutral'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={17} color={palette.secondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: 62,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, paddingVertical: 3 },
  trailingValue: { maxWidth: '36%', textAlign: 'right' },
});
