// Installs the loader of the dynamic imports below.
import 'expo';

import { FIXTURE_PATH, GALLERY_PATH } from './gallery/galleryApi';

/** One document serves four pages, and loads only the code of the one that it shows. */
async function startPage(): Promise<void> {
  const { phoneStore } = window.parent;
  if (phoneStore) return (await import('./phone/startApp')).startApp(phoneStore);

  switch (location.pathname) {
    case FIXTURE_PATH:
      return (await import('./gallery/startFixturePage')).startFixturePage();
    case GALLERY_PATH:
      return (await import('./gallery/startGalleryPage')).startGalleryPage();
    default:
      return (await import('./panel/startPhonePage')).startPhonePage();
  }
}

void startPage();
