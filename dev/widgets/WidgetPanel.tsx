import { type ReactNode, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import type { ClickActionProps } from 'react-native-android-widget';
import { useStore } from 'zustand';

import { handleWidgetEvent } from '@/native/widgets/android/handleWidgetEvent';
import { createTimeline, type IosWidgetProps } from '@/native/widgets/ios/iosTimeline';
import { WIDGET_NAME } from '@/native/widgets/widgetIdentity';
import type { AppRuntime } from '@/services/appRuntime';

import { AndroidWidgetFrame, IosWidgetFrame, Wallpaper, WIDGET_SIZES } from './WidgetFrames';
import type { FakeServices } from '../fakes/createFakeServices';

const SCREEN_INFO = { screenWidthDp: 390, screenHeightDp: 844, density: 1, densityDpi: 160 };

interface WidgetPanelProps {
  runtime: AppRuntime;
  services: FakeServices;
}

/** The widgets of both platforms, drawn from the fake widget store. Their buttons log. */
export function WidgetPanel({ runtime, services }: WidgetPanelProps): ReactNode {
  const { widgetStore, clock } = services;
  const { content, taps } = useSyncExternalStore(widgetStore.subscribe, widgetStore.read);
  const theme = useStore(runtime.store, (state) => state.profile.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const iosProps = createTimeline(content, taps)[0]?.props ?? {};

  /** An iOS tap waits in the widget store until the app resumes. */
  async function handleIosPress(props: IosWidgetProps): Promise<void> {
    await widgetStore.write(content, props.taps ?? []);
    await runtime.resume();
  }

  function handleAndroidClick({ clickAction, clickActionData }: ClickActionProps): void {
    void handleWidgetEvent(runtime, {
      widgetAction: 'WIDGET_CLICK',
      widgetInfo: {
        widgetName: WIDGET_NAME,
        widgetId: 1,
        width: 0,
        height: 0,
        screenInfo: SCREEN_INFO,
      },
      clickAction,
      clickActionData,
      // The panel redraws from the widget store.
      renderWidget: () => {},
    });
  }

  return (
    <div
      style={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fill, 370px)',
        gap: 16,
        width: '100%',
      }}
    >
      <Wallpaper title="iOS widgets" appearance={scheme}>
        {WIDGET_SIZES.map((size) => (
          <IosWidgetFrame
            key={size.width}
            props={iosProps}
            size={size}
            appearance={scheme}
            getNow={() => clock.getNow()}
            onPress={handleIosPress}
          />
        ))}
      </Wallpaper>
      <Wallpaper title="Android widgets" appearance={scheme}>
        {WIDGET_SIZES.map((size) => (
          <AndroidWidgetFrame
            key={size.width}
            state={content ?? 'setUp'}
            size={size}
            scheme={scheme}
            onClick={handleAndroidClick}
          />
        ))}
      </Wallpaper>
    </div>
  );
}
