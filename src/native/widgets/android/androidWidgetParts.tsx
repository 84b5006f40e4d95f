'use no memo';

import type { ReactElement } from 'react';
import { type ColorProp, FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetButtonFace, WidgetFace } from '@/shared/helpers/describeWidget';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/shared/theme/metrics';
import type { ColorScheme, PALETTES } from '@/shared/theme/palette';
import { FONT_FAMILY } from '@/shared/theme/typography';
import { VESSEL_HEIGHT, VESSEL_WIDTH } from '@/shared/theme/vesselGeometry';

import { createVesselSvg } from './vesselSvg';

// The library calls these components as plain functions, so they cannot use hooks.

/** The literal type, since the library accepts only hex colours. */
export type WidgetPalette = (typeof PALETTES)[ColorScheme];

export const VESSEL_ASPECT_RATIO = VESSEL_WIDTH / VESSEL_HEIGHT;
const UNDO_PATH = 'M10.5 5 3 12l7.5 7v-4.2c4.6 0 7.8 1 10.5 4.4 0-6.3-3.2-10-10.5-10Z';

/** Upper bounds of Nunito's mean advance per character, in em. */
const CHARACTER_WIDTHS = { regular: 0.52, bold: 0.56, black: 0.58 };

interface LineProps {
  text: string;
  weight?: keyof typeof FONT_FAMILY;
  color: ColorProp;
  fontSize: number;
  maxWidth: number;
}

/** One line of text, which shrinks to fit `maxWidth`. */
export function Line({
  text,
  weight = 'regular',
  color,
  fontSize,
  maxWidth,
}: LineProps): ReactElement {
  const fittingSize = Math.floor(maxWidth / (text.length * CHARACTER_WIDTHS[weight]));
  const style = {
    color,
    fontFamily: FONT_FAMILY[weight],
    fontSize: Math.min(fontSize, fittingSize),
  };
  return <TextWidget text={text} maxLines={1} allowFontScaling={false} style={style} />;
}

interface VesselProps {
  level: number;
  height: number;
  palette: WidgetPalette;
}

export function Vessel({ level, height, palette }: VesselProps): ReactElement {
  const style = { height, width: height * VESSEL_ASPECT_RATIO };
  return <SvgWidget svg={createVesselSvg(level, palette)} style={style} />;
}

interface AddButtonsProps {
  buttons: WidgetButtonFace[];
  hasUnit: boolean;
  width: number;
  height: number;
  palette: WidgetPalette;
}

export function AddButtons({
  buttons,
  hasUnit,
  width,
  height,
  palette,
}: AddButtonsProps): ReactElement {
  const buttonWidth = (width - SPACE.sm) / 2;
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: SPACE.sm }}>
      {buttons.map(({ amountMl, title, titleWithUnit, label }, index) => (
        <FlexWidget
          key={index}
          clickAction="add"
          clickActionData={{ amountMl }}
          accessibilityLabel={label}
          style={{
            width: buttonWidth,
            height,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.control,
            backgroundColor: palette.water.tint,
          }}
        >
          <Line
            text={hasUnit ? titleWithUnit : title}
            weight="bold"
            color={palette.water.text}
            fontSize={15}
            maxWidth={buttonWidth - SPACE.sm}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

interface UndoButtonProps {
  undo: NonNullable<WidgetFace['undo']>;
  palette: WidgetPalette;
}

export function UndoButton({ undo, palette }: UndoButtonProps): ReactElement {
  const { id, amountMl, loggedAt } = undo.log;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${UNDO_PATH}" fill="${palette.foreground}"/></svg>`;
  return (
    <FlexWidget
      clickAction="undo"
      clickActionData={{ id, amountMl, loggedAt }}
      accessibilityLabel={undo.label}
      style={{
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: palette.inset,
      }}
    >
      <SvgWidget svg={svg} style={{ width: 22, height: 22 }} />
    </FlexWidget>
  );
}
