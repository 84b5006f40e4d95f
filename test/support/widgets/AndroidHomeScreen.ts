import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createAndroidWidgetStore } from '@/native/widgets/android/androidWidgetStore';
import { handleWidgetEvent } from '@/native/widgets/android/handleWidgetEvent';
import type { AppRuntime } from '@/services/appRuntime';

import { findButton, type HomeScreen, listNodes, type WidgetSize } from './homeScreen';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));
const nativeModule = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
).AndroidWidget;

const WIDGETS = {
  small: { widgetName: 'WaterWidget', widgetId: 1, width: 160, height: 170 },
  medium: { widgetName: 'WaterWidget', widgetId: 2, width: 340, height: 170 },
};

const getLabel = (node) => node.props.accessibilityLabel;
const isButton = ({ props }) => props.clickAction && props.clickAction !== 'OPEN_URI';

/**
 * Sends events through the library's task wrapper and tree builder, and stands in for its native
 * module. It replaces `services.widgetStore`, so create it before the runtime. `getRuntime` is
 * called for each event: return a new runtime for a cold start, or the running one.
 */
export class AndroidHomeScreen implements HomeScreen {
  /** The latest light and dark trees, by widget id. */
  readonly pictures = new Map();
  readonly tapFiles = new MemoryFileStore();
  private readonly task;

  constructor(
    private readonly services: FakeServices,
    getRuntime: () => AppRuntime,
  ) {
    Object.assign(services, { widgetStore: createAndroidWidgetStore(this.tapFiles) });
    nativeModule.getWidgetInfo = async () => Object.values(WIDGETS);
    nativeModule.drawWidgetById = (trees, _name, widgetId) => this.pictures.set(widgetId, trees);

    const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    registerWidgetTaskHandler((event) => handleWidgetEvent(getRuntime(), event));
    this.task = registration.mock.lastCall[1]();
    registration.mockRestore();
  }

  /** Lists the nodes of the latest picture, root first. */
  render(size: WidgetSize = 'medium', scheme = 'light') {
    return listNodes(this.pictures.get(WIDGETS[size].widgetId)[scheme], (node) => node.children);
  }

  view(size: WidgetSize = 'medium') {
    const nodes = this.render(size);
    return {
      texts: nodes.map(({ props }) => props.text).filter(Boolean),
      labels: nodes
        .filter((node) => !isButton(node))
        .map(getLabel)
        .filter(Boolean),
      buttonLabels: nodes.filter(isButton).map(getLabel),
      url: nodes[0].props.clickActionData.uri,
    };
  }

  /** Returns the work request of a click, as the patched RNWidgetProvider.java builds it. */
  createClick(label: string | RegExp, size: WidgetSize = 'medium') {
    const { props } = findButton(this.render(size).filter(isButton), getLabel, label);
    const click = {
      clickId: crypto.randomUUID(),
      clickedAtMs: this.services.clock.getNow().getTime(),
    };
    return {
      ...WIDGETS[size],
      widgetAction: 'WIDGET_CLICK',
      clickAction: props.clickAction,
      clickActionData: JSON.stringify({ ...props.clickActionData, ...click }),
    };
  }

  async runTask(request) {
    await this.task({ ...WIDGETS.medium, ...request });
  }

  async press(label: string | RegExp, size: WidgetSize = 'medium') {
    await this.runTask(this.createClick(label, size));
  }

  async refresh() {
    for (const widget of Object.values(WIDGETS)) {
      await this.runTask({ ...widget, widgetAction: 'WIDGET_UPDATE' });
    }
  }
}
