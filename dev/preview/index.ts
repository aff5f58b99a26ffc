// Installs the loader of the dynamic imports below.
import 'expo';

import { FIXTURE_PATH } from './gallery/galleryApi';

async function startPage(): Promise<void> {
  if (location.pathname === FIXTURE_PATH) {
    return (await import('./gallery/startFixturePage')).startFixturePage();
  }
}

void startPage();
