import { createFakePhone } from '@/dev/fakes/createFakePhone';
import { getState } from '@/tests/support/crewScenario';

import { createRecords } from './records';
import version1 from './savedFormats/version1.json';

// Each file in savedFormats/ is what a release wrote to a phone. Never edit one: add a migration.

async function startWithSavedData(savedData) {
  const phone = createFakePhone();
  for (const [storageName, entries] of Object.entries(savedData)) {
    for (const [key, value] of Object.entries(entries)) await phone[storageName].write(key, value);
  }
  phone.link.setMode('hanging');
  await phone.services.start();
  return phone;
}

describe('format version 1', () => {
  test('the profile opens unchanged', async () => {
    const phone = await startWithSavedData(version1);
    expect(getState(phone, 'profile')).toMatchObject(JSON.parse(version1.storage.profile).data);
  });

  test('the crew key opens the crew cache', async () => {
    const crew = getState(await startWithSavedData(version1), 'crew');
    expect(crew).toMatchObject({
      name: 'Main Stage',
      keySalts: [expect.any(String)],
      meetingPoint: { label: 'Sound desk' },
      invitation: { state: 'active' },
    });
    expect(Object.values(crew.members)).toMatchObject([
      { displayName: 'Alex' },
      { displayName: 'Sam' },
    ]);
    expect(Object.values(crew.positions)).toMatchObject([{ lat: 37.7694, status: 'on-my-way' }]);
    expect(Object.values(crew.arrivals)).toMatchObject([{ target: 'meeting' }]);
  });

  test('the device key opens the personal data', async () => {
    expect(getState(await startWithSavedData(version1), 'personal')).toMatchObject({
      spots: [{ label: 'Our tent', lat: 37.7694, lon: -122.458 }],
      searchHistory: [{ text: 'kezar' }],
    });
  });

  test('the pending admission opens', async () => {
    const records = createRecords(await startWithSavedData(version1));
    expect(await records.pendingAdmission.read()).toMatchObject({
      value: { crewName: 'Second Stage', crewKey: { length: 32 } },
    });
  });

  test('the pause marker opens', async () => {
    const records = createRecords(await startWithSavedData(version1));
    expect(await records.pauseMarker.read()).toEqual({ status: 'found', value: true });
  });
});
