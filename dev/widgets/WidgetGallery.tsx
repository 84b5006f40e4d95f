import type { ReactNode } from 'react';

import { initializeI18n } from '@/i18n/initializeI18n';
import type {
  AndroidWidgetSize,
  AndroidWidgetState,
} from '@/native/widgets/android/renderAndroidWidget';
import { createTimeline, type IosWidgetProps } from '@/native/widgets/ios/iosTimeline';

import {
  AndroidWidgetFrame,
  type Appearance,
  IosWidgetFrame,
  Wallpaper,
  WIDGET_SIZES,
} from './WidgetFrames';
import { IN_PROGRESS_SAMPLE, SAMPLE_NOW, WIDGET_SAMPLES } from './widgetSamples';

const IOS_APPEARANCES: Appearance[] = ['light', 'dark', 'tinted'];
const ANDROID_SCHEMES = ['light', 'dark'] as const;

interface GalleryRowProps {
  title: string;
  state: AndroidWidgetState;
  iosSizes?: AndroidWidgetSize[];
  androidSizes?: AndroidWidgetSize[];
}

function toIosProps(state: AndroidWidgetState): IosWidgetProps {
  if (state === 'unavailable') return {};
  return createTimeline(state === 'setUp' ? null : state, [])[0]?.props ?? {};
}

function GalleryRow({
  title,
  state,
  iosSizes = WIDGET_SIZES,
  androidSizes = WIDGET_SIZES,
}: GalleryRowProps): ReactNode {
  const props = toIosProps(state);
  return (
    <>
      {IOS_APPEARANCES.map((appearance) => (
        <Wallpaper key={appearance} title={`${title}: iOS ${appearance}`} appearance={appearance}>
          {iosSizes.map((size) => (
            <IosWidgetFrame
              key={size.width}
              props={props}
              size={size}
              appearance={appearance}
              getNow={() => SAMPLE_NOW}
            />
          ))}
        </Wallpaper>
      ))}
      {ANDROID_SCHEMES.map((scheme) => (
        <Wallpaper key={scheme} title={`${title}: Android ${scheme}`} appearance={scheme}>
          {androidSizes.map((size) => (
            <AndroidWidgetFrame key={size.width} state={state} size={size} scheme={scheme} />
          ))}
        </Wallpaper>
      ))}
    </>
  );
}

/** Every state, size and appearance of the two shipped widgets. */
export function WidgetGallery(): ReactNode {
  initializeI18n();
  return (
    <main style={{ flex: 1, overflow: 'auto' }}>
      <div
        style={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, 396px)',
          gap: 12,
          maxWidth: 2028,
          padding: 12,
        }}
      >
        {Object.entries(WIDGET_SAMPLES).map(([title, state]) => (
          <GalleryRow key={title} title={title} state={state} />
        ))}
        <GalleryRow
          title="Smallest"
          state={IN_PROGRESS_SAMPLE}
          iosSizes={[
            { width: 292, height: 141 },
            { width: 141, height: 141 },
          ]}
          androidSizes={[
            { width: 260, height: 110 },
            { width: 120, height: 110 },
            { width: 220, height: 110 },
          ]}
        />
        <GalleryRow
          title="Largest"
          state={IN_PROGRESS_SAMPLE}
          iosSizes={[
            { width: 364, height: 170 },
            { width: 170, height: 170 },
          ]}
          androidSizes={[
            { width: 364, height: 220 },
            { width: 170, height: 220 },
          ]}
        />
      </div>
    </main>
  );
}
