'use no memo';

import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { clamp } from '@/domain/arithmetic';
import type { WidgetFace } from '@/shared/helpers/describeWidget';
import { MIN_TOUCH_SIZE, SPACE } from '@/shared/theme/metrics';
import { FONT_FAMILY } from '@/shared/theme/typography';

import {
  AddButtons,
  Line,
  UndoButton,
  Vessel,
  VESSEL_ASPECT_RATIO,
  type WidgetPalette,
} from './androidWidgetParts';

/** `width` and `height` are the space inside the padding, in dp. */
interface LayoutProps {
  width: number;
  height: number;
  palette: WidgetPalette;
}

interface ProgressLayoutProps extends LayoutProps {
  face: WidgetFace;
  /** The picture can lag midnight by one update period, so it names its day. */
  weekday: string;
  /** Replaces the last line of text. */
  warning: string | null;
}

/** Below this height, in dp, the text has room for two lines instead of three. */
const THREE_LINE_HEIGHT = 62;

function getButtonHeight(height: number): number {
  return clamp(Math.round(height * 0.32), MIN_TOUCH_SIZE, 56);
}

export function SmallLayout(props: ProgressLayoutProps): ReactElement {
  const { face, weekday, warning, width, height, palette } = props;
  const buttonHeight = getButtonHeight(height);
  const rowHeight = height - buttonHeight - SPACE.sm;
  const vesselHeight = Math.min(rowHeight, (width * 0.38) / VESSEL_ASPECT_RATIO);
  const maxWidth = width - vesselHeight * VESSEL_ASPECT_RATIO - SPACE.sm;
  const hasGoalLine = rowHeight >= THREE_LINE_HEIGHT;
  const scale = Math.min(rowHeight / (hasGoalLine ? 72 : 54), 1.15);
  const hue = face.isGoalMet ? palette.success : palette.water;

  return (
    <FlexWidget style={{ flexGap: SPACE.sm }}>
      <FlexWidget
        style={{ height: rowHeight, flexDirection: 'row', alignItems: 'center', flexGap: SPACE.sm }}
      >
        <Vessel level={face.level} height={vesselHeight} palette={palette} />
        <FlexWidget>
          <Line
            text={face.total}
            weight="black"
            color={palette.foreground}
            fontSize={26 * scale}
            maxWidth={maxWidth}
          />
          {hasGoalLine && (
            <Line
              text={face.goal}
              color={palette.secondary}
              fontSize={12 * scale}
              maxWidth={maxWidth}
            />
          )}
          <Line
            text={warning ?? t('widgets.face.pair', { first: face.percent, second: weekday })}
            weight="bold"
            color={warning ? palette.danger.text : hue.text}
            fontSize={12 * scale}
            maxWidth={maxWidth}
          />
        </FlexWidget>
      </FlexWidget>
      <AddButtons
        buttons={face.buttons}
        hasUnit={false}
        width={width}
        height={buttonHeight}
        palette={palette}
      />
    </FlexWidget>
  );
}

export function MediumLayout(props: ProgressLayoutProps): ReactElement {
  const { face, weekday, warning, width, height, palette } = props;
  const buttonHeight = getButtonHeight(height);
  const vesselHeight = Math.min(height, (width * 0.3) / VESSEL_ASPECT_RATIO);
  const columnWidth = width - vesselHeight * VESSEL_ASPECT_RATIO - SPACE.gutter;
  const maxWidth = columnWidth - (face.undo ? MIN_TOUCH_SIZE : 0);
  const rowHeight = vesselHeight - buttonHeight;
  const hasGoalLine = rowHeight >= THREE_LINE_HEIGHT;
  const scale = Math.min(rowHeight / (hasGoalLine ? 88 : 62), 1.15);

  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: SPACE.gutter }}>
      <Vessel level={face.level} height={vesselHeight} palette={palette} />
      <FlexWidget>
        <FlexWidget style={{ height: rowHeight, flexDirection: 'row' }}>
          <FlexWidget style={{ width: maxWidth }}>
            <Line
              text={face.total}
              weight="black"
              color={palette.foreground}
              fontSize={31 * scale}
              maxWidth={maxWidth}
            />
            {hasGoalLine && (
              <Line
                text={t('widgets.face.pair', { first: face.goal, second: face.percent })}
                color={palette.secondary}
                fontSize={13 * scale}
                maxWidth={maxWidth}
              />
            )}
            <Line
              text={warning ?? t('widgets.face.pair', { first: weekday, second: face.lastDrink })}
              color={warning ? palette.danger.text : palette.secondary}
              fontSize={13 * scale}
              maxWidth={maxWidth}
            />
          </FlexWidget>
          {face.undo && <UndoButton undo={face.undo} palette={palette} />}
        </FlexWidget>
        <AddButtons
          buttons={face.buttons}
          hasUnit
          width={columnWidth}
          height={buttonHeight}
          palette={palette}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface MessageLayoutProps extends LayoutProps {
  total: string | null;
  message: string;
}

/** An empty vessel and a message, without buttons. */
export function MessageLayout({
  total,
  message,
  width,
  height,
  palette,
}: MessageLayoutProps): ReactElement {
  const vesselHeight = Math.min(height, (width * 0.36) / VESSEL_ASPECT_RATIO);
  const maxWidth = width - vesselHeight * VESSEL_ASPECT_RATIO - SPACE.gap;
  const fontSize = clamp(maxWidth / 5, 12, 16);

  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACE.gap }}>
      <Vessel level={0} height={vesselHeight} palette={palette} />
      <FlexWidget style={{ width: maxWidth }}>
        {total && (
          <Line
            text={total}
            weight="black"
            color={palette.foreground}
            fontSize={26}
            maxWidth={maxWidth}
          />
        )}
        <TextWidget
          text={message}
          allowFontScaling={false}
          style={{
            color: total ? palette.secondary : palette.foreground,
            fontFamily: FONT_FAMILY.bold,
            fontSize,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
