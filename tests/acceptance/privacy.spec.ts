import { listAllDocuments } from '@/tests/support/databaseScan';

import {
  createCrew,
  joinAs,
  MEMBER_POSITION,
  openDirect,
  ORGANIZER_POSITION,
  PIN_POSITION,
  setMeetingPoint,
  shareInvitation,
} from './support/flows';
import { expect, test } from './support/test';

// Long enough that no random identifier contains one by chance.
const CREW_NAME = 'Moonlight Stage';
const ORGANIZER_NAME = 'Alexandria';
const MEMBER_NAME = 'Samantha';
const PIN_LABEL = 'Lemonade stand';

/** Returns `text` with every percent-encoded and base64 run in it decoded, as raw bytes. */
function decodeAllEncodings(text: string): Buffer {
  const unescapedText = text.replace(/%[0-7][\da-f]/gi, decodeURIComponent);
  const base64Runs = unescapedText.match(/[\w+/-]{8,}/g) ?? [];
  return Buffer.concat([
    Buffer.from(unescapedText),
    ...base64Runs.map((run) => Buffer.from(run, 'base64')),
  ]);
}

test('no name, coordinate or key is in any request or server document', async ({ openPhone }) => {
  const [alex, sam] = [await openPhone(), await openPhone()];
  const requestLogs = [alex.recordRequests(), sam.recordRequests()];
  await alex.moveTo(ORGANIZER_POSITION);
  await sam.moveTo(MEMBER_POSITION);

  await createCrew(alex, CREW_NAME, ORGANIZER_NAME);
  const link = await shareInvitation(alex);
  await alex.tap('Continue');
  await setMeetingPoint(alex, PIN_POSITION, PIN_LABEL);
  await sam.openLink(link);
  await joinAs(sam, MEMBER_NAME);
  await sam.tap('Continue');
  await openDirect(sam, ORGANIZER_NAME);
  await sam.tap('Found them');
  await expect(alex.getMapRow(MEMBER_NAME)).toContainText('found you');

  const traffic = requestLogs.flat().join('\n');
  const database = JSON.stringify(await listAllDocuments());
  const serverBytes = decodeAllEncodings(`${traffic}\n${database}`);
  const encodedKey = link.slice(link.lastIndexOf('.') + 1);
  const secrets = [CREW_NAME, ORGANIZER_NAME, MEMBER_NAME, PIN_LABEL, encodedKey];

  const locationPath = `/locations/${await sam.readUid()}`;
  expect(traffic).toContain(locationPath);
  expect(database).toContain(locationPath);
  expect(secrets.filter((secret) => serverBytes.includes(secret))).toEqual([]);
  expect(serverBytes.includes(Buffer.from(encodedKey, 'base64url'))).toBe(false);
  expect(serverBytes.toString('latin1').match(/(?<![:\d])37\.7[67]\d|-122\.4\d/g)).toBeNull();
});
