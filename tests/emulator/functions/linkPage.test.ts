import { createHash } from 'node:crypto';
import { runInNewContext } from 'node:vm';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '@/dev/emulators';
import {
  buildAndroidAssociation,
  buildAppleAssociation,
} from '@/functions/src/linkPage/appAssociations';
import { INVITATION_PAGE } from '@/functions/src/linkPage/pageContent';
import { PAGE_SCRIPT } from '@/functions/src/linkPage/pageScript';
import { TITLE_FONT_FILE } from '@/functions/src/linkPage/pageStyle';
import { renderPage } from '@/functions/src/linkPage/renderPage';
import { linkPageSettingsSchema } from '@/functions/src/linkPage/settings';
import { FUNCTIONS_REGION } from '@/packages/shared';

const BASE_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/serveLinkPage`;

async function fetchText(path: string): Promise<string> {
  return (await fetch(BASE_URL + path)).text();
}

describe('serveLinkPage', () => {
  it.each([
    ['/join', 'You’re invited to a crew'],
    ['/join/', 'You’re invited to a crew'],
    ['/join%23token.key', 'You’re invited to a crew'],
    ['/p', 'A friend sent you their position'],
  ])('serves %s with its actions and the store links', async (path, title) => {
    const html = await fetchText(path);
    for (const text of [title, 'Open app', 'Copy link', 'App Store', 'Google Play']) {
      expect(html).toContain(text);
    }
  });

  it('refers to no URL but the configured stores', async () => {
    const hosts = (await fetchText('/join')).match(/(?<=https?:\/\/)[\w.]+/g);
    expect(hosts).toEqual(['apps.apple.com', 'play.google.com']);
  });

  it.each(['script', 'style'])('allows only its own %s, by hash', async (tagName) => {
    const response = await fetch(`${BASE_URL}/join`);
    const inlinePattern = new RegExp(`<${tagName}>(.*?)</${tagName}>`, 's');
    const [, inlineText = ''] = inlinePattern.exec(await response.text()) ?? [];
    const hash = createHash('sha256').update(inlineText).digest('base64');
    expect(response.headers.get('Content-Security-Policy')?.split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", `${tagName}-src 'sha256-${hash}'`]),
    );
  });

  it('serves its font', async () => {
    const response = await fetch(`${BASE_URL}/${TITLE_FONT_FILE}`);
    expect(response.headers.get('Content-Type')).toBe('font/ttf');
    expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(0);
  });

  it('associates both link paths with the iOS app', async () => {
    const association = JSON.parse(await fetchText('/.well-known/apple-app-site-association'));
    expect(association.applinks.details).toEqual([
      {
        appIDs: ['DEMOTEAMID.com.example.thataway'],
        components: [{ '/': '/join' }, { '/': '/p' }],
      },
    ]);
  });

  it('associates the host with the Android app', async () => {
    expect(JSON.parse(await fetchText('/.well-known/assetlinks.json'))).toMatchObject([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { package_name: 'com.example.thataway' },
      },
    ]);
  });

  it('answers 404 for an unknown path', async () => {
    expect((await fetch(`${BASE_URL}/index.js`)).status).toBe(404);
  });

  it('answers 405 for a POST', async () => {
    expect((await fetch(`${BASE_URL}/join`, { method: 'POST' })).status).toBe(405);
  });
});

describe('settings', () => {
  const emptySettings = linkPageSettingsSchema.parse({ APP_STORE_URL: '', APPLE_APP_ID: '' });

  it('omits the store buttons when no store is configured', () => {
    expect(renderPage(INVITATION_PAGE, emptySettings)).not.toContain('App Store');
  });

  it('builds no association for a platform that is not configured', () => {
    expect(buildAppleAssociation(emptySettings)).toBeNull();
    expect(buildAndroidAssociation(emptySettings)).toBeNull();
  });

  it('names an invalid variable', () => {
    expect(() => linkPageSettingsSchema.parse({ PLAY_STORE_URL: 'play store' })).toThrow(
      'PLAY_STORE_URL',
    );
  });
});

describe('the page script', () => {
  function runPageScript(href: string, writeText = jest.fn()) {
    const elements = {
      actions: { hidden: true, dataset: { path: 'join', pasteHint: 'Paste it.' } },
      incomplete: { hidden: true },
      status: { textContent: '' },
      open: { href: '' },
      copy: { addEventListener: jest.fn() },
    };
    runInNewContext(PAGE_SCRIPT, {
      document: { getElementById: (id: keyof typeof elements) => elements[id] },
      location: new URL(href),
      navigator: { clipboard: { writeText } },
    });
    return { ...elements, clickCopy: () => elements.copy.addEventListener.mock.calls[0][1]() };
  }

  it.each(['#', '%23'])('passes the text after %s to the app', (separator) => {
    const page = runPageScript(`https://example.com/join${separator}token.key`);
    expect(page.actions.hidden).toBe(false);
    expect(page.open.href).toBe('thataway://join#token.key');
  });

  it('copies the whole link', async () => {
    const writeText = jest.fn();
    await runPageScript('https://example.com/join#token.key', writeText).clickCopy();
    expect(writeText).toHaveBeenCalledWith('https://example.com/join#token.key');
  });

  it('says so when the browser refuses to copy', async () => {
    const writeText = jest.fn().mockRejectedValue(new Error('NotAllowedError'));
    const page = runPageScript('https://example.com/join#token.key', writeText);
    await page.clickCopy();
    expect(page.status.textContent).toContain('address bar');
  });

  it('shows a warning instead of the actions when the fragment is missing', () => {
    const page = runPageScript('https://example.com/join');
    expect([page.actions.hidden, page.incomplete.hidden]).toEqual([true, false]);
  });
});
