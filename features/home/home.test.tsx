import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import type { FakePhone } from '@/dev/fakes/createFakePhone';
import fixtures from '@/dev/fixtures/home';
import { createCrewScenario, getState, relaunch, startPhone } from '@/tests/support/crewScenario';
import {
  advanceTime,
  pressButton,
  renderFixture,
  testFixtures,
} from '@/tests/support/renderFixture';

import { CreateCrewScreen } from './CreateCrewScreen';
import { StartScreen } from './StartScreen';

testFixtures(fixtures);

describe('Home', () => {
  async function renderHome(): Promise<FakePhone> {
    const phone = await startPhone(createFakeServer());
    return renderFixture({ render: () => <StartScreen /> }, { phone });
  }

  test.each([
    ['Create crew', '/create'],
    ['Join crew', '/scan'],
    ['Settings', '/settings'],
  ])('%s opens %s', async (name, pathname) => {
    await pressButton(await renderHome(), name);

    expect(screen).toHavePathname(pathname);
  });

  test('disables both buttons while offline', async () => {
    const phone = await renderHome();

    act(() => phone.setOnline(false));

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Join crew' })).toBeDisabled();
  });

  test('recovers without a tap when the connection returns', async () => {
    const phone = await renderHome();
    act(() => phone.setOnline(false));

    act(() => phone.setOnline(true));
    await advanceTime(phone, 2000);

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeEnabled();
  });

  test('the message about an ended crew can be dismissed', async () => {
    const phone = await renderHome();
    act(() => phone.services.stores.profile.setState({ crewEndReason: 'crew-deleted' }));

    await pressButton(phone, 'Dismiss');

    expect(screen.queryByText('Crew deleted')).toBeNull();
  });
});

describe('field case 26: a saved crew without its key', () => {
  async function renderRejoin(): Promise<FakePhone> {
    const { sam } = await createCrewScenario();
    await sam.secureStorage.remove('crewKey');
    await relaunch(sam);
    return renderFixture({ render: () => <StartScreen /> }, { phone: sam });
  }

  test('Rejoin opens the scanner', async () => {
    await pressButton(await renderRejoin(), 'Rejoin by invitation');

    expect(screen).toHavePathname('/scan');
  });

  test('a confirmed Leave shows Home', async () => {
    const phone = await renderRejoin();

    await pressButton(phone, 'Leave');
    await pressButton(phone, 'Leave crew');

    expect(screen.getByRole('button', { name: 'Create crew' })).toBeOnTheScreen();
  });
});

describe('Create crew', () => {
  async function renderForm(crewName: string, displayName: string): Promise<FakePhone> {
    const phone = await startPhone(createFakeServer());
    await renderFixture({ render: () => <CreateCrewScreen /> }, { phone });
    fireEvent.changeText(screen.getByLabelText('Crew name'), crewName);
    fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
    return phone;
  }

  test('rejects a blank name', async () => {
    await pressButton(await renderForm('   ', 'Alex'), 'Create crew');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('names the limit of a name that is too long', async () => {
    await pressButton(await renderForm('Main Stage', 'a'.repeat(25)), 'Create crew');

    expect(screen.getByText('Use 24 characters or fewer.')).toBeOnTheScreen();
  });

  test('saves the names without stray spaces', async () => {
    const phone = await renderForm('  Main   Stage ', 'Alex');

    await pressButton(phone, 'Create crew');

    expect(getState(phone, 'crew').name).toBe('Main Stage');
  });

  test('a failure is explained and keeps the typed text', async () => {
    const phone = await renderForm('Main Stage', 'Alex');
    phone.link.setMode('failing');

    await pressButton(phone, 'Create crew');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Crew name')).toHaveDisplayValue('Main Stage');
  });

  test('a second submit while the first is pending does nothing', async () => {
    const phone = await renderForm('Main Stage', 'Alex');
    const createCrew = jest.spyOn(phone.services.admission, 'createCrew');
    phone.link.setMode('hanging');

    await pressButton(phone, 'Create crew');
    fireEvent(screen.getByLabelText('Your name'), 'submitEditing');
    await advanceTime(phone);

    expect(createCrew).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Create crew' })).toBeBusy();
  });
});
