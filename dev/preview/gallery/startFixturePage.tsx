import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { AppProviders } from '@/contexts/AppProviders';
import { createFakePhone } from '@/dev/fakes/createFakePhone';
import type { ScreenFixture } from '@/dev/fixtures/screenFixture';
import { MeetingPointDraftProvider } from '@/features/shared/MeetingPointDraftContext';
import { fontAssets } from '@/theme/fontAssets';

import { createPreviewViews, type ViewState } from '../frame/createPreviewViews';
import { decorateScreen } from '../frame/decorateScreen';
import { fetchStreetMap, type StreetMap } from '../map/streetMap';
import { FixtureBoundary } from './FixtureBoundary';
import { loadFixtures } from './fixtureCatalog';
import { FixtureContext } from './FixtureContext';
import { GALLERY_READY_EVENT, type ColorScheme } from './galleryApi';
import { waitForStableDom, waitForText } from './domWaits';

const STATUS_BAR_TIME_MS = new Date(2026, 7, 8, 21, 41).getTime();

/** Returns the fixture inside the real providers, on a new fake phone. */
function arrangeFixture(
  fixture: ScreenFixture,
  appearance: ColorScheme,
  streetMap: StreetMap,
): ReactElement {
  const phone = createFakePhone();
  const { stores } = phone.services;
  fixture.arrange?.(phone);
  stores.profile.setState({ appearance });

  const viewStore = createStore<ViewState>(() => ({
    hasMapTiles: stores.connection.getState().isRadioConnected,
    cameraPermission: 'granted',
    visibleQrText: null,
  }));
  const requestCameraPermission = async (): Promise<void> =>
    viewStore.setState({ cameraPermission: 'granted' });
  const views = createPreviewViews({ streetMap, viewStore, requestCameraPermission });

  return (
    <AppProviders services={phone.services} views={views}>
      <MeetingPointDraftProvider>{fixture.render()}</MeetingPointDraftProvider>
    </AppProviders>
  );
}

/** Renders whichever fixture is requested through `window.gallery`. */
export async function startFixturePage(): Promise<void> {
  const [streetMap] = await Promise.all([fetchStreetMap(), loadFonts(fontAssets)]);
  const { fixtures, importErrors } = loadFixtures();
  const routes = require.context('./routes');
  const contentStore = createStore<{ content: ReactNode }>(() => ({ content: null }));
  let renderCount = 0;

  async function showFixture(name: string, colorScheme: ColorScheme): Promise<void> {
    contentStore.setState({ content: null });
    const fixture = fixtures.find((candidate) => candidate.name === name);
    if (!fixture) throw new Error(`No fixture is named "${name}"`);

    return new Promise((resolve, reject) => {
      renderCount += 1;
      const content = (
        <FixtureBoundary key={renderCount} onError={reject}>
          {arrangeFixture(fixture, colorScheme, streetMap)}
        </FixtureBoundary>
      );
      contentStore.setState({ content });
      waitForText(fixture.expectedText).then(waitForStableDom).then(resolve, reject);
    });
  }

  decorateScreen().showTime(STATUS_BAR_TIME_MS);
  registerRootComponent(function FixturePage() {
    return (
      <FixtureContext value={useStore(contentStore).content}>
        <ExpoRoot context={routes} />
      </FixtureContext>
    );
  });
  await waitForStableDom();
  window.gallery = { fixtureNames: fixtures.map(({ name }) => name), importErrors, showFixture };
  window.parent.dispatchEvent(new Event(GALLERY_READY_EVENT));
}
