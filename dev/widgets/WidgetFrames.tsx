import { useFonts } from 'expo-font';
import type { CSSProperties, ReactNode } from 'react';
import type { ClickActionProps } from 'react-native-android-widget';

import {
  type AndroidWidgetSize,
  type AndroidWidgetState,
  renderAndroidWidget,
} from '@/native/widgets/android/renderAndroidWidget';
import type { IosWidgetProps } from '@/native/widgets/ios/iosTimeline';
import { TEXT_FONTS } from '@/shared/theme/fonts';
import type { ColorScheme } from '@/shared/theme/palette';
import { FONT_FAMILY } from '@/shared/theme/typography';

import { AndroidTreeView } from './AndroidTreeView';
import { evaluateIosLayout } from './iosTree';
import { IosTreeView } from './IosTreeView';

export type Appearance = ColorScheme | 'tinted';

/** Medium and small, on a 390-point iPhone and on a four-column Android launcher. */
export const WIDGET_SIZES = [
  { width: 338, height: 158 },
  { width: 158, height: 158 },
];

const WALLPAPERS: Record<Appearance, string> = {
  light: 'linear-gradient(160deg, #9DB5CB, #D8C1AB)',
  dark: 'linear-gradient(160deg, #313F4F, #4C3C43)',
  tinted: 'linear-gradient(160deg, #1C2B45, #38284C)',
};
const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

interface WallpaperProps {
  title: string;
  appearance: Appearance;
  children: ReactNode;
}

export function Wallpaper({ title, appearance, children }: WallpaperProps): ReactNode {
  const [areFontsLoaded] = useFonts(TEXT_FONTS);
  const style: CSSProperties = {
    display: 'flex',
    flexWrap: 'wrap',
    alignContent: 'start',
    gap: 16,
    padding: 16,
    borderRadius: 32,
    background: WALLPAPERS[appearance],
    colorScheme: appearance === 'light' ? 'light' : 'dark',
    color: 'CanvasText',
    font: `13px ${FONT_FAMILY.bold}`,
  };
  return (
    <section aria-label={title} style={style}>
      <div style={{ width: '100%', paddingLeft: 8 }}>{title}</div>
      {areFontsLoaded && children}
    </section>
  );
}

interface IosWidgetFrameProps {
  props: IosWidgetProps;
  size: AndroidWidgetSize;
  appearance: Appearance;
  getNow: () => Date;
  onPress?: (props: IosWidgetProps) => void;
}

export function IosWidgetFrame({
  props,
  size,
  appearance,
  getNow,
  onPress,
}: IosWidgetFrameProps): ReactNode {
  const environment = {
    date: getNow(),
    widgetFamily: size.width > size.height ? 'systemMedium' : 'systemSmall',
    colorScheme: appearance === 'light' ? 'light' : 'dark',
    widgetRenderingMode: appearance === 'tinted' ? 'accented' : 'fullColor',
    widgetContentMargins: CONTENT_MARGINS,
  } as const;
  // On a tinted Home Screen the system draws its own translucent background.
  const style = { ...size, overflow: 'hidden', borderRadius: 22, background: '#FFFFFF1A' };
  return (
    <div style={style}>
      <IosTreeView node={evaluateIosLayout(props, environment, getNow)} onPress={onPress} />
    </div>
  );
}

interface AndroidWidgetFrameProps {
  state: AndroidWidgetState;
  size: AndroidWidgetSize;
  scheme: ColorScheme;
  onClick?: (click: ClickActionProps) => void;
}

export function AndroidWidgetFrame({
  state,
  size,
  scheme,
  onClick,
}: AndroidWidgetFrameProps): ReactNode {
  return (
    <div data-testid="android-widget" style={size}>
      <AndroidTreeView element={renderAndroidWidget(state, size)[scheme]} onClick={onClick} />
    </div>
  );
}
