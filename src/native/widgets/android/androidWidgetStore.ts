import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { parseTaps, type WidgetTap } from '@/domain/widgetTaps';
import type { FileStore } from '@/services/fileStore';
import type { WidgetContent, WidgetStore } from '@/services/widgetStore';

import { renderAndroidWidget } from './renderAndroidWidget';
import { formatTapFileName, parseTapFileName } from './tapFileName';
import { WIDGET_NAME } from '../widgetIdentity';

function drawWidgets(content: WidgetContent | null): Promise<void> {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => renderAndroidWidget(content ?? 'setUp', size),
  });
}

/** The widget is a picture that the app draws. `tapFiles` holds each tap until its log is saved. */
export function createAndroidWidgetStore(tapFiles: FileStore): WidgetStore {
  async function write(content: WidgetContent | null, taps: WidgetTap[]): Promise<void> {
    const keptNames = taps.map(formatTapFileName);
    const obsoleteNames = tapFiles.listFileNames().filter((name) => !keptNames.includes(name));
    obsoleteNames.forEach((name) => tapFiles.deleteFile(name));
    await drawWidgets(content);
  }

  return {
    isWritableInBackground: true,
    readTaps: async () => parseTaps(tapFiles.listFileNames().map(parseTapFileName)),
    appendTap: async (tap) => tapFiles.writeFile(formatTapFileName(tap), ''),
    write,
    clear: () => write(null, []),
    requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
