import type { Widget } from 'expo-widgets';

import { parseTaps } from '@/domain/widgetTaps';
import type { WidgetStore } from '@/services/widgetStore';

import { createTimeline, type IosWidgetProps } from './iosTimeline';

export type IosTimelineAccess = Pick<Widget<IosWidgetProps>, 'getTimeline' | 'updateTimeline'>;

/** The widget's timeline is the shared store: a tap is appended to the props of one entry. */
export function createIosWidgetStore(widget: IosTimelineAccess): WidgetStore {
  return {
    isWritableInBackground: false,
    async readTaps() {
      const entries = await widget.getTimeline();
      return parseTaps(entries.flatMap(({ props }) => props.taps ?? []));
    },
    write: async (content, taps) => widget.updateTimeline(createTimeline(content, taps)),
    clear: async () => widget.updateTimeline(createTimeline(null, [])),
    requestPin: null,
  };
}
