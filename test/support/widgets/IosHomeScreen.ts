import { renderIosWidget } from '@/native/widgets/ios/iosWidgetLayout';
import { createIosWidgetStore } from '@/native/widgets/ios/iosWidgetStore';

import { findButton, type HomeScreen, listNodes, type WidgetSize } from './homeScreen';
import { callWidgetRuntime } from './iosRuntime';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';

const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

/** UserDefaults stores property lists, which have no null. */
function toPropertyList(value) {
  return JSON.parse(
    JSON.stringify(value, (key, field) => {
      if (field === null || field === undefined) throw new Error(`${key} is ${field}`);
      return field;
    }),
  );
}

export function findModifier(node, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

const getLabel = (node) => findModifier(node, 'accessibilityLabel')?.label;

/**
 * Runs the serialised layout in expo-widgets' own runtime, and stands in for the Swift around it:
 * the timeline in UserDefaults, AppIntent.swift and ReminderObserver.swift. It replaces
 * `services.widgetStore`, so create it before the runtime.
 */
export class IosHomeScreen implements HomeScreen {
  timeline = [];

  constructor(private readonly services: FakeServices) {
    Object.assign(services, {
      widgetStore: createIosWidgetStore({
        getTimeline: async () =>
          toPropertyList(this.timeline).map(({ timestamp, props }) => ({
            date: new Date(timestamp),
            props,
          })),
        updateTimeline: (entries) => {
          this.timeline = toPropertyList(
            entries.map(({ date, props }) => ({ timestamp: date.getTime(), props })),
          );
        },
      }),
    });
  }

  /** Lists the nodes of the displayed entry, root first. */
  render(size: WidgetSize = 'medium', environment = {}) {
    const root = this.callRuntime('__expoWidgetRender', size, environment);
    return listNodes(root, (node) => [node.props.children].flat().filter((child) => child?.type));
  }

  view(size: WidgetSize = 'medium') {
    const nodes = this.render(size);
    const toArray = (values) => Array.from<string>(values).filter(Boolean);
    return {
      texts: toArray(nodes.map((node) => node.props.text)),
      labels: toArray(nodes.filter(({ type }) => type !== 'Button').map(getLabel)),
      buttonLabels: toArray(nodes.filter(({ type }) => type === 'Button').map(getLabel)),
      url: findModifier(nodes[0], 'widgetURL')?.url,
    };
  }

  async press(label: string | RegExp, size: WidgetSize = 'medium') {
    const buttons = this.render(size).filter(({ type }) => type === 'Button');
    await this.pressTarget(findButton(buttons, getLabel, label).props.target, size);
  }

  async pressTarget(target: string, size: WidgetSize = 'medium') {
    const newProps = this.callRuntime('__expoWidgetHandlePress', size, { target });
    if (newProps) Object.assign(this.getDisplayedEntry().props, toPropertyList(newProps));
    await this.applyReminderUpdates();
  }

  /** WidgetKit moves to the next entry by itself. */
  async refresh() {}

  private getDisplayedEntry() {
    const nowMs = this.services.clock.getNow().getTime();
    const entry = this.timeline.findLast(({ timestamp }) => timestamp <= nowMs) ?? this.timeline[0];
    return entry ?? { timestamp: nowMs, props: {} };
  }

  private callRuntime(functionName, size: WidgetSize, environment) {
    const { timestamp, props } = this.getDisplayedEntry();
    return callWidgetRuntime(functionName, {
      layout: renderIosWidget,
      props,
      nowMs: this.services.clock.getNow().getTime(),
      environment: {
        timestamp,
        widgetFamily: size === 'small' ? 'systemSmall' : 'systemMedium',
        colorScheme: 'light',
        widgetRenderingMode: 'fullColor',
        widgetContentMargins: CONTENT_MARGINS,
        ...environment,
      },
    });
  }

  private async applyReminderUpdates() {
    const { notifier } = this.services;
    const pending = new Map(notifier.listPendingNotifications().map((row) => [row.id, row]));
    const updates = this.timeline.flatMap(({ props }) => props.reminderUpdates ?? []);
    for (const { id, body, fireAtMs } of updates) {
      if (body === undefined) {
        await notifier.cancel(id);
        await notifier.dismiss(id);
      } else if (pending.has(id)) {
        await notifier.schedule({
          ...pending.get(id),
          body,
          fireAt: new Date(fireAtMs).toISOString(),
        });
      }
    }
  }
}
