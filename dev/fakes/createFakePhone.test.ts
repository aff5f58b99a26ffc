import { SECOND_MS } from '@/packages/shared';

import { createFakePhone } from './createFakePhone';

async function setUpSharingPhone() {
  const phone = createFakePhone({ location: { foreground: 'granted', background: 'granted' } });
  await phone.services.start();
  await phone.services.admission.createCrew({ crewName: 'Main Stage', displayName: 'Sam' });
  await phone.server.clock.advance(SECOND_MS);
  return phone;
}

test('a restart keeps the storage and the account', async () => {
  const phone = await setUpSharingPhone();
  await phone.restart().start();
  await phone.server.clock.advance(SECOND_MS);
  expect(phone.services.stores.session.getState().status).toBe('in-crew');
  expect(phone.server.database.accountUids.size).toBe(1);
});

test('a restart keeps the background task registered', async () => {
  const phone = await setUpSharingPhone();
  phone.restart();
  expect(phone.location.getState().isBackgroundTaskRegistered).toBe(true);
});

test('the previous process sends nothing after a restart', async () => {
  const phone = await setUpSharingPhone();
  const requestCount = phone.link.requests.length;
  phone.restart();
  await phone.server.clock.advance(120 * SECOND_MS);
  expect(phone.link.requests).toHaveLength(requestCount);
});
