import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakePhone } from '@/dev/fakes/createFakePhone';
import lightFixtures from '@/dev/fixtures/light';
import { arrangeCrew } from '@/dev/fixtures/sampleCrew';
import { renderFixture, testFixtures } from '@/tests/support/renderFixture';

import { LightScreen } from './LightScreen';

function renderLight(): Promise<FakePhone> {
  return renderFixture({ arrange: arrangeCrew, render: () => <LightScreen /> });
}

function setForeground(phone: FakePhone, isForeground: boolean): void {
  act(() => phone.services.stores.device.setState({ isForeground }));
}

testFixtures(lightFixtures);

test("fills the screen with the own member's colour", async () => {
  await renderLight();

  expect(screen.getByTestId('light-screen')).toHaveStyle({ backgroundColor: '#F7E27A' });
});

test('keeps the screen awake at full brightness', async () => {
  const { display } = await renderLight();

  expect(display.isKeptAwake()).toBe(true);
  expect(display.isBrightnessMaximized()).toBe(true);
});

test('restores the display on exit', async () => {
  const { display } = await renderLight();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(display.isKeptAwake()).toBe(false);
  expect(display.isBrightnessMaximized()).toBe(false);
});

test('restores the brightness while the app is in the background', async () => {
  const phone = await renderLight();

  setForeground(phone, false);
  expect(phone.display.isBrightnessMaximized()).toBe(false);

  setForeground(phone, true);
  expect(phone.display.isBrightnessMaximized()).toBe(true);
});
