import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import type { NativeViews } from '@/adapters';
import { AppProviders } from '@/contexts/AppProviders';
import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import { createFakeViews } from '@/dev/fakes/fakeViews';
import type { ScreenFixture } from '@/dev/fixtures/screenFixture';
import { MeetingPointDraftProvider } from '@/features/shared/MeetingPointDraftContext';

interface RenderOptions {
  phone?: FakePhone;
  views?: NativeViews;
}

type Routes = Parameters<typeof renderRouter>[0];

async function renderRoutes(
  routes: Routes,
  initialUrl: string,
  { phone, views = createFakeViews() }: RenderOptions & { phone: FakePhone },
): Promise<void> {
  const { services } = phone;
  const wrapper = ({ children }: PropsWithChildren): ReactElement => (
    <AppProviders services={services} views={views}>
      {children}
    </AppProviders>
  );
  renderRouter(routes, { initialUrl, wrapper });
  await advanceTime(phone);
}

/** Advances the phone's clock and Jest's timers, and lets requests and renders settle. */
export async function advanceTime(phone: FakePhone, durationMs = 0): Promise<void> {
  await act(async () => {
    await phone.server.clock.advance(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Presses the button named `name`, and lets what it started settle. */
export async function pressButton(phone: FakePhone, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(phone);
}

function FixtureLayout(): ReactElement {
  return (
    <MeetingPointDraftProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </MeetingPointDraftProvider>
  );
}

/**
 * Renders `fixture` at `/fixture`, in the real providers and router. Every other path is an empty
 * screen, so a test asserts navigation with `expect(screen).toHavePathname(path)`.
 */
export async function renderFixture(
  fixture: Pick<ScreenFixture, 'arrange' | 'render'>,
  { phone = createFakePhone(), views }: RenderOptions = {},
): Promise<FakePhone> {
  fixture.arrange?.(phone);
  const routes = {
    _layout: FixtureLayout,
    fixture: () => fixture.render(),
    index: () => null,
    map: () => null,
    invite: () => null,
    '[...path]': () => null,
  };
  await renderRoutes(routes, '/fixture', { phone, views });
  return phone;
}

/** Renders the whole app from `app/`, opened at `initialUrl`. */
export function renderApp(phone: FakePhone, initialUrl = '/', views?: NativeViews): Promise<void> {
  return renderRoutes('./app', initialUrl, { phone, views });
}

/** Declares one test per fixture, which checks that its expected text is on screen. */
export function testFixtures(fixtures: ScreenFixture[]): void {
  test.each(fixtures)('renders $name', async (fixture) => {
    await renderFixture(fixture);

    expect(screen.getAllByText(fixture.expectedText)[0]).toBeOnTheScreen();
  });
}
