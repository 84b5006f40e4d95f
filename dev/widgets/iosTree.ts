import type { WidgetEnvironment } from 'expo-widgets';

import type { IosWidgetProps } from '@/native/widgets/ios/iosTimeline';
import { renderIosWidget } from '@/native/widgets/ios/iosWidgetLayout';

/** A call of a modifier or shape function, such as `frame({ width: 44 })`. */
export interface RecordedCall {
  name: string;
  args: unknown[];
}

export interface IosNode {
  type: string;
  props: Record<string, unknown> & {
    modifiers?: RecordedCall[];
    onPress?: () => IosWidgetProps;
  };
}

/** The views and modifiers that IosTreeView draws. The layout throws when it uses another. */
const VIEW_NAMES = [
  'Button',
  'Capsule',
  'Circle',
  'Ellipse',
  'HStack',
  'Image',
  'Rectangle',
  'Spacer',
  'Text',
  'UnevenRoundedRectangle',
  'VStack',
  'ZStack',
];
const MODIFIER_NAMES = [
  'accessibilityElement',
  'accessibilityHidden',
  'accessibilityLabel',
  'background',
  'buttonStyle',
  'clipped',
  'clipShape',
  'containerBackground',
  'font',
  'foregroundStyle',
  'frame',
  'lineLimit',
  'minimumScaleFactor',
  'offset',
  'padding',
  'rotation3DEffect',
  'strokeBorder',
  'widgetURL',
];

const createNode = (type: string, props: IosNode['props']): IosNode => ({ type, props });

function createRecorders(names: string[]): Record<string, (...args: unknown[]) => RecordedCall> {
  return Object.fromEntries(names.map((name) => [name, (...args) => ({ name, args })]));
}

const GLOBALS = {
  ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
  ...createRecorders(MODIFIER_NAMES),
  shapes: createRecorders(['circle', 'roundedRectangle']),
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: 'widget',
};

/**
 * Evaluates the serialised layout, as the widget extension does. @expo/ui cannot load in a browser,
 * so the globals record what the layout calls.
 */
export function evaluateIosLayout(
  props: IosWidgetProps,
  environment: Omit<WidgetEnvironment, 'configuration'>,
  getNow: () => Date,
): IosNode {
  class ClockDate extends Date {
    static override now = (): number => getNow().getTime();
  }
  const globals = { ...GLOBALS, Date: ClockDate };
  const createLayout = new Function(...Object.keys(globals), `return (${renderIosWidget})`);
  return createLayout(...Object.values(globals))(props, environment) as IosNode;
}
