import { type ReactNode, useEffect, useRef, useState } from 'react';

import { createStateUrl, GALLERY_SECTIONS } from './galleryStates';
import { PHONE_SIZES, type PhoneSize, TEXT_SIZES } from '../preview/phoneSizes';
import { Select } from '../preview/Select';

const THUMBNAIL_SCALE = 0.62;

interface ThumbnailProps {
  title: string;
  url: string;
  size: PhoneSize;
}

/** Each thumbnail runs the whole app, so it is mounted only while it is in view. */
function Thumbnail({ title, url, size }: ThumbnailProps): ReactNode {
  const ref = useRef<HTMLDivElement>(null);
  const [isInView, setIsInView] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setIsInView(entries.at(-1)?.isIntersecting ?? false),
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={ref}
      className="thumbnail"
      style={{ width: size.width * THUMBNAIL_SCALE, height: size.height * THUMBNAIL_SCALE }}
    >
      {isInView && <iframe title={title} src={url} {...size} style={{ scale: THUMBNAIL_SCALE }} />}
    </div>
  );
}

/** Every screen and state, in both themes. */
export function Gallery(): ReactNode {
  const [sizeName, setSizeName] = useState<keyof typeof PHONE_SIZES>('390 × 844');
  const [textSize, setTextSize] = useState<keyof typeof TEXT_SIZES>('100%');

  return (
    <main className="tool gallery">
      <header>
        <h1>Brimful gallery</h1>
        <Select label="Phone" options={PHONE_SIZES} value={sizeName} onChange={setSizeName} />
        <Select label="Text size" options={TEXT_SIZES} value={textSize} onChange={setTextSize} />
        <a href="/gallery/widgets">Widgets</a>
        <a href="/">Preview</a>
      </header>
      {Object.entries(GALLERY_SECTIONS).map(([section, states]) => (
        <section key={section}>
          <h2>{section}</h2>
          {states.map((state) => (
            <figure key={state.title}>
              <figcaption>{state.title}</figcaption>
              {['light', 'dark'].map((theme) => (
                <Thumbnail
                  key={theme}
                  title={`${section}: ${state.title}, ${theme}`}
                  url={createStateUrl(state, theme, TEXT_SIZES[textSize])}
                  size={PHONE_SIZES[sizeName]}
                />
              ))}
            </figure>
          ))}
        </section>
      ))}
    </main>
  );
}
