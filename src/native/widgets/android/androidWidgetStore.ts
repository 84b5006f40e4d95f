import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetContent, WidgetStore } from '@/services/widgetStore';

import { renderAndroidWidget } from './renderAndroidWidget';
import { WIDGET_NAME } from '../widgetIdentity';

function drawWidgets(content: WidgetContent | null): Promise<void> {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => renderAndroidWidget(content ?? 'setUp', size),
  });
}

/** The widget is a picture that the app draws. Its taps arrive as events, so it stores none. */
export const androidWidgetStore: WidgetStore = {
  isWritableInBackground: true,
  readTaps: async () => [],
  write: drawWidgets,
  clear: () => drawWidgets(null),
  requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
