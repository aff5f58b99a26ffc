import { createFakeServer } from '@/dev/fakes/backend/createFakeServer';
import { createFakePhone, type FakePhone } from '@/dev/fakes/createFakePhone';
import type { FakeRadioSettings } from '@/dev/fakes/radios/fakeRadioContext';
import { createRadioMedium } from '@/dev/fakes/radios/radioMedium';
import type { RadarState } from '@/stores/radarStore';

import { createCrew, getPointEast, getState, joinCrew } from './crewScenario';

type RadioSettings = Partial<FakeRadioSettings>;

/** Alex and Sam are in one crew, 5 m apart, in the foreground, with both radios permitted. */
export async function createRadarScenario(
  settings: { alex?: RadioSettings; sam?: RadioSettings } = {},
) {
  const server = createFakeServer();
  const radioMedium = createRadioMedium();

  async function startPhone(eastM: number, radioSettings: RadioSettings = {}): Promise<FakePhone> {
    const phone = createFakePhone({
      server,
      radioMedium,
      appInfo: { platform: radioSettings.platform ?? 'ios' },
      location: { position: getPointEast(eastM) },
    });
    const permissions = { bluetoothPermission: 'granted', uwbPermission: 'granted' } as const;
    phone.radios.configure({ ...permissions, ...radioSettings });
    await phone.services.start();
    return phone;
  }

  async function addMember(name: string, eastM: number, radioSettings?: RadioSettings) {
    const phone = await startPhone(eastM, radioSettings);
    await joinCrew(phone, alex, name);
    return phone;
  }

  const alex = await startPhone(0, settings.alex);
  await createCrew(alex);
  const sam = await addMember('Sam', 5, settings.sam);
  return { server, clock: server.clock, alex, sam, startPhone, addMember };
}

export function getRadar(phone: FakePhone): RadarState {
  return getState(phone, 'radar');
}

export function getUid(phone: FakePhone): string {
  return getState(phone, 'profile').uid;
}

export function moveEast(phone: FakePhone, eastM: number): void {
  phone.location.setState({ position: getPointEast(eastM) });
}
