import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { createCrew, joinAs } from './support/flows';
import { expect, test } from './support/test';

function decodeQrCode(pngBytes: Buffer): string {
  const { data, width, height } = PNG.sync.read(pngBytes);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error('The screenshot contains no readable QR code');
  return qrCode.data;
}

test("a second phone joins by scanning the QR code's pixels", async ({ openPhone }) => {
  const alex = await openPhone();
  await createCrew(alex);
  await expect(alex.app.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  const qrText = decodeQrCode(await alex.page.locator('iframe').screenshot());

  const sam = await openPhone();
  await sam.tap('Join crew');
  await sam.tap('Use camera');
  await sam.showToCamera(qrText);
  await joinAs(sam, 'Sam');
  await sam.tap('Not now');

  await expect(sam.getButton('Crew: Main Stage, 2 people')).toBeVisible();
});

for (const prefix of ['https://thataway.example/', 'thataway://']) {
  test(`a link that starts with ${prefix} opens Join at cold start and while running`, async ({
    crew,
    openPhone,
  }) => {
    const link = crew.link.replace(/^.*\//, prefix);
    const sam = await openPhone();
    await sam.expectHome();

    await sam.openLink(link);
    await expect(sam.getText('Join Main Stage?')).toBeVisible();

    await sam.setAppState('Force-quit');
    await sam.openLink(link);
    await expect(sam.getText('Join Main Stage?')).toBeVisible();
  });
}

test('a link whose key is cut short is refused before any request', async ({ crew, openPhone }) => {
  const sam = await openPhone();
  const requests = sam.recordRequests();

  await sam.openLink(crew.link.slice(0, -5));

  await expect(sam.getText('Invitation link is incomplete')).toBeVisible();
  expect(requests.filter((request) => request.includes('previewInvitation'))).toEqual([]);
});
