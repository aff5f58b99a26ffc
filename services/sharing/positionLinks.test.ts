import {
  createCrew,
  createCrewScenario,
  expectSeenAt,
  getPointEast,
  getSeenAge,
  getState,
  joinCrew,
  relaunch,
  startPhone,
  walk,
} from '@/tests/support/crewScenario';

async function textPosition(phone) {
  await phone.services.positionLinks.sharePositionLink();
  return phone.shareSheet.sharedTexts.at(-1);
}

async function createOfflineScenario() {
  const scenario = await createCrewScenario();
  scenario.alex.setOnline(false);
  scenario.sam.setOnline(false);
  await walk(scenario.sam, 1, 200);
  return { ...scenario, link: await textPosition(scenario.sam) };
}

describe('position links', () => {
  test('fit in a text message', async () => {
    const { link } = await createOfflineScenario();
    expect(link.length).toBeLessThanOrEqual(160);
  });

  test('move the marker and request Direct, with both phones offline', async () => {
    const { alex, sam, link } = await createOfflineScenario();
    alex.links.openUrl(link);
    expectSeenAt(alex, sam, getPointEast(200));
    expect(getState(alex, 'inbox').navigationRequest).toEqual({
      kind: 'direct',
      uid: sam.account.uid,
    });
  });

  test('keep their true age', async () => {
    const { clock, alex, sam, link } = await createOfflineScenario();
    await clock.advance(4 * 60_000 + 5000);
    alex.services.positionLinks.importPositionLink(`I'm here ${link}`);
    expect(getSeenAge(alex, sam).count).toBe(4);
  });

  test('field case 2: never replace a newer position, in the store or the cache', async () => {
    const { alex, sam, link } = await createOfflineScenario();
    await walk(sam, 1, 100);
    alex.links.openUrl(await textPosition(sam));
    alex.links.openUrl(link);
    await relaunch(alex);
    expectSeenAt(alex, sam, sam.location.getState().position);
  });

  test('tell another crew nothing', async () => {
    const { server, link } = await createOfflineScenario();
    const outsider = await startPhone(server);
    await createCrew(outsider, 'Other Crew');
    outsider.links.openUrl(link);
    expect(getState(outsider, 'inbox').navigationRequest).toEqual({
      kind: 'position-link-error',
      code: 'position-link-foreign',
    });
  });

  test('tell a removed member nothing, even with the crew key', async () => {
    const { clock, alex, sam } = await createCrewScenario();
    sam.setOnline(false);
    await alex.services.membership.removeMember(sam.account.uid);
    await clock.advance(0);
    const link = await textPosition(alex);
    expect(() => sam.services.positionLinks.importPositionLink(link)).toThrow(
      'position-link-foreign',
    );
  });

  test('are accepted under the previous salt', async () => {
    const { server, clock, alex, sam } = await createCrewScenario();
    const kofi = await startPhone(server);
    await joinCrew(kofi, alex, 'Kofi');
    const link = await textPosition(sam);
    await alex.services.membership.removeMember(kofi.account.uid);
    await clock.advance(0);
    expect(alex.services.positionLinks.importPositionLink(link)).toBe(sam.account.uid);
  });

  test('are unavailable while paused', async () => {
    const { sam } = await createCrewScenario();
    await sam.services.sharing.pauseSharing();
    await expect(textPosition(sam)).rejects.toMatchObject({ code: 'sharing-paused' });
  });
});
