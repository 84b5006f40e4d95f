import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { parseTaps } from '@/domain/widgetTaps';
import type { AppRuntime } from '@/services/appRuntime';
import { selectWidgetContent } from '@/services/widgetContent';
import { saveStore } from '@/store/storageActions';

import { renderAndroidWidget } from './renderAndroidWidget';

function receiveClick(runtime: AppRuntime, event: WidgetTaskHandlerProps): void {
  const { services, store, widgets } = runtime;
  const { isLoaded, profile } = store.getState();
  // The picture can outlive the data, for example when the app's storage is cleared.
  if (isLoaded && !profile.onboarded) return;

  // The library patch adds `clickId` and `clickedAtMs`. WorkManager can delay a task, and repeats
  // one whose process died, so a log takes its id and time from the click. An undo names its log.
  const {
    clickId = services.createId(),
    clickedAtMs = services.clock.getNow().getTime(),
    ...buttonData
  } = event.clickActionData ?? {};
  const loggedAt = new Date(Number(clickedAtMs)).toISOString();
  const record = { action: event.clickAction, id: clickId, loggedAt, ...buttonData };
  parseTaps([record]).forEach(widgets.receiveTap);
}

/** Runs in a headless task, with or without a mounted tree. The process can end once it resolves. */
export async function handleWidgetEvent(
  runtime: AppRuntime,
  event: WidgetTaskHandlerProps,
): Promise<void> {
  if (event.widgetAction === 'WIDGET_DELETED') return;
  const { store, widgets, reminders } = runtime;
  const isClick = event.widgetAction === 'WIDGET_CLICK';

  runtime.refreshStore();
  if (isClick) receiveClick(runtime, event);
  await widgets.importLogs();

  const state = store.getState();
  if (!state.isLoaded) {
    event.renderWidget(renderAndroidWidget('unavailable', event.widgetInfo));
    return;
  }
  // A click changes every widget on the home screen. The other events concern one.
  if (isClick) await widgets.publish();
  else
    event.renderWidget(
      renderAndroidWidget(selectWidgetContent(state) ?? 'setUp', event.widgetInfo),
    );

  await reminders.replan();
  saveStore(store);
}
