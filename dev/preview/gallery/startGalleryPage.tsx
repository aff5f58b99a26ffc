import '../panel/panel.css';

import { registerRootComponent } from 'expo';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import {
  COLOR_SCHEMES,
  FIXTURE_PATH,
  GALLERY_READY_EVENT,
  SCREEN_SIZES,
  type ColorScheme,
  type GalleryApi,
} from './galleryApi';

function GalleryPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [gallery, setGallery] = useState<GalleryApi>();
  const [selectedName, setSelectedName] = useState(decodeURIComponent(location.hash.slice(1)));
  const [scheme, setScheme] = useState<ColorScheme>('light');
  const [size, setSize] = useState<(typeof SCREEN_SIZES)[number]>(SCREEN_SIZES[0]);
  const name = selectedName || gallery?.fixtureNames[0];

  useEffect(() => {
    const handleReady = (): void => setGallery(frameRef.current?.contentWindow?.gallery);
    addEventListener(GALLERY_READY_EVENT, handleReady);
    return () => removeEventListener(GALLERY_READY_EVENT, handleReady);
  }, []);

  useEffect(() => {
    if (!gallery || !name) return;
    history.replaceState(null, '', `#${name}`);
    gallery.showFixture(name, scheme).catch(console.error);
  }, [gallery, name, scheme, size]);

  return (
    <main className="workbench">
      <div className="phone" data-small={size !== SCREEN_SIZES[0]} style={size}>
        <iframe ref={frameRef} title="Fixture" src={FIXTURE_PATH} />
      </div>
      <aside className="gallery">
        <h1>Screen gallery</h1>
        <div className="segments">
          {COLOR_SCHEMES.map((option) => (
            <button key={option} aria-pressed={option === scheme} onClick={() => setScheme(option)}>
              {option}
            </button>
          ))}
        </div>
        <div className="segments">
          {SCREEN_SIZES.map((option) => (
            <button
              key={option.width}
              aria-pressed={option === size}
              onClick={() => setSize(option)}
            >
              {option.width} × {option.height}
            </button>
          ))}
        </div>
        <select
          aria-label="Fixture"
          size={30}
          value={name}
          onChange={(event) => setSelectedName(event.target.value)}
        >
          {gallery?.fixtureNames.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
        {gallery?.importErrors.map((message) => (
          <p key={message}>{message}</p>
        ))}
      </aside>
    </main>
  );
}

export function startGalleryPage(): void {
  registerRootComponent(GalleryPage);
}
