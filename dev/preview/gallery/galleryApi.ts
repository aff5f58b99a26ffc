export const GALLERY_PATH = '/gallery';
/** The page that renders one fixture and nothing else. */
export const FIXTURE_PATH = '/fixture';

/** Dispatched on the parent window once the fixture page has set `window.gallery`. */
export const GALLERY_READY_EVENT = 'galleryready';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
] as const;

/** How the gallery, the screenshot script and the tests drive the fixture page. */
export interface GalleryApi {
  fixtureNames: string[];
  /** One message for each fixture file that threw while it was imported. */
  importErrors: string[];
  /** Resolves once the fixture is rendered. Rejects with the error that it threw, if any. */
  showFixture(name: string, colorScheme: ColorScheme): Promise<void>;
}

declare global {
  interface Window {
    gallery?: GalleryApi;
  }
}
