'use no memo';

import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import type { WidgetContent } from '@/services/widgetStore';
import { describeWidget } from '@/shared/helpers/describeWidget';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import { type ColorScheme, PALETTES } from '@/shared/theme/palette';

import { MediumLayout, MessageLayout, SmallLayout } from './androidWidgetLayouts';
import type { WidgetPalette } from './androidWidgetParts';
import { TODAY_URL } from '../widgetIdentity';

/** The content, or the reason that there is none: not onboarded, or unreadable files. */
export type AndroidWidgetState = WidgetContent | 'setUp' | 'unavailable';
export type AndroidWidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const MEDIUM_MIN_WIDTH = 260;
const COMPACT_MAX_HEIGHT = 130;
/** The `minHeight` of app.json. A launcher can report a size of 0 before its first layout. */
const MIN_SIZE = 110;

function renderScheme(
  state: AndroidWidgetState,
  size: AndroidWidgetSize,
  palette: WidgetPalette,
): ReactElement {
  const isMedium = size.width >= MEDIUM_MIN_WIDTH;
  const padding =
    size.height < COMPACT_MAX_HEIGHT ? SPACE.sm : SPACE.gap + (isMedium ? SPACE.xxs : 0);
  const layoutProps = {
    palette,
    width: Math.max(size.width, MIN_SIZE) - 2 * padding,
    height: Math.max(size.height, MIN_SIZE) - 2 * padding,
  };

  const renderCard = (label: string, layout: ReactElement): ReactElement => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
      }}
    >
      {layout}
    </FlexWidget>
  );

  if (typeof state === 'string') {
    const message = t(`widgets.face.${state}`);
    const total = state === 'unavailable' ? '0' : null;
    return renderCard(message, <MessageLayout {...layoutProps} total={total} message={message} />);
  }

  const { summary, formatters, hasSaveFailed } = state;
  const face = describeWidget(summary, formatters);
  const warning = hasSaveFailed ? t('widgets.face.notSaved') : null;
  const weekday = formatters.formatDay(summary.day, 'shortWeekday');
  const Layout = isMedium ? MediumLayout : SmallLayout;
  return renderCard(
    t('widgets.face.pair', {
      first: face.label,
      second: warning ?? formatters.formatDay(summary.day, 'weekday'),
    }),
    <Layout {...layoutProps} face={face} weekday={weekday} warning={warning} />,
  );
}

/** Returns the trees of both colour schemes. The launcher shows the one that applies. */
export function renderAndroidWidget(
  state: AndroidWidgetState,
  size: AndroidWidgetSize,
): Record<ColorScheme, ReactElement> {
  return {
    light: renderScheme(state, size, PALETTES.light),
    dark: renderScheme(state, size, PALETTES.dark),
  };
}
