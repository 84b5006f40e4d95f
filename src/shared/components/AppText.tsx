import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAppTheme } from '../providers/AppThemeProvider';
import type { HueName, Palette } from '../theme/palette';
import { scaleTextVariant, type TextVariant } from '../theme/typography';

export type Tone = HueName | 'secondary' | 'inverse';

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'secondary' || tone === 'inverse' ? palette[tone] : palette[tone].text;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  /** Lowers the variant's cap on the system text size, for text inside a fixed-size graphic. */
  maxScale?: number;
}

/** The only text component. It applies the system text size itself, capped per variant. */
export function AppText({
  variant = 'body',
  tone = 'neutral',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette, fontScale } = useAppTheme();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        scaleTextVariant(variant, Math.min(fontScale, maxScale)),
        { color: getToneColor(palette, tone), minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
