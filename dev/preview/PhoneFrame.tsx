import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_FONTS } from '@/shared/theme/fonts';

import { PHONE_SIZES, TEXT_SIZES } from './phoneSizes';
import { Select } from './Select';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

/** The element into which the framed app renders its live controls. */
export const CONTROLS_ELEMENT_ID = 'controls';

const PERSISTENT_DATA = 'your own data';
const FRAME_MARGIN = 72;

/** The desktop page: the app in a phone-sized iframe, beside its controls. */
export function PhoneFrame(): ReactNode {
  // The widgets among the controls are drawn in this document, not in the iframe's.
  useFonts(TEXT_FONTS);
  const pageQuery = new URLSearchParams(location.search);
  const [scenario, setScenario] = useState(pageQuery.get('scenario') ?? PERSISTENT_DATA);
  const [sizeName, setSizeName] = useState<keyof typeof PHONE_SIZES>('390 × 844');
  const [textSize, setTextSize] = useState<keyof typeof TEXT_SIZES>('100%');
  const size = PHONE_SIZES[sizeName];
  const scale = Math.min(useWindowDimensions().height / (size.height + FRAME_MARGIN), 1);

  const query = new URLSearchParams({
    ...Object.fromEntries(pageQuery),
    scenario,
    fontScale: String(TEXT_SIZES[textSize]),
  });
  if (scenario === PERSISTENT_DATA) query.delete('scenario');

  return (
    <main className="tool preview">
      <div className="phone" style={{ width: size.width * scale, height: size.height * scale }}>
        <iframe title="Brimful" src={`${location.pathname}?${query}`} {...size} style={{ scale }} />
      </div>
      <aside>
        <header>
          <h1>Brimful preview</h1>
          <a href="/gallery">Gallery</a>
        </header>
        <section>
          <Select
            label="Scenario"
            options={[PERSISTENT_DATA, ...SCENARIO_NAMES]}
            value={scenario}
            onChange={setScenario}
          />
          <Select label="Phone" options={PHONE_SIZES} value={sizeName} onChange={setSizeName} />
          <Select label="Text size" options={TEXT_SIZES} value={textSize} onChange={setTextSize} />
        </section>
        <div id={CONTROLS_ELEMENT_ID} key={query.toString()} />
      </aside>
    </main>
  );
}
