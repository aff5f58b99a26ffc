import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import type { Coordinates } from '@/lib/model';

type Name = string | RegExp;

/** One preview tab: the app inside the phone, and the panel that controls its hardware. */
export class Phone {
  readonly app: FrameLocator;
  private readonly panel: Locator;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
    this.panel = page.getByRole('complementary', { name: 'Phone controls' });
  }

  getButton(name: Name): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  /** Screens below the top one stay in the document, so this matches only visible text. */
  getText(text: Name): Locator {
    return this.app.getByText(text).filter({ visible: true }).first();
  }

  getMarker(displayName: string): Locator {
    return this.app
      .getByTestId(/^member-marker-/)
      .and(this.getButton(new RegExp(`^${displayName}`)));
  }

  getMapRow(displayName: string): Locator {
    return this.app.getByTestId(/^member-row-/).filter({ hasText: displayName });
  }

  getCrewRow(displayName: string): Locator {
    return this.app.getByTestId(/^crew-row-/).filter({ hasText: displayName });
  }

  /** The pin is drawn before the sheet, whose card has the same name. */
  getPin(): Locator {
    return this.app.getByTestId('map-marker').getByRole('button', { name: /^Meeting point/ });
  }

  async tap(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async tapInSheet(name: Name): Promise<void> {
    await this.app.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.app.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async expectMap(): Promise<void> {
    await expect(this.getButton(/^Crew: /)).toBeVisible();
  }

  async expectHome(): Promise<void> {
    await expect(this.getText('Lose the crowd')).toBeVisible();
  }

  async setAppState(state: 'Open' | 'Locked' | 'Force-quit'): Promise<void> {
    await this.panel.getByRole('button', { name: state, exact: true }).click();
  }

  async restartApp(): Promise<void> {
    await this.setAppState('Force-quit');
    await this.setAppState('Open');
  }

  async setNetwork(mode: 'Online' | 'Jammed' | 'Flight mode'): Promise<void> {
    await this.panel.getByRole('button', { name: mode }).click();
  }

  async setSlider(label: 'Clock' | 'Battery' | 'Heading', value: number): Promise<void> {
    await this.panel.getByLabel(label, { exact: true }).fill(String(value));
  }

  async allowPermission(
    label: 'Location' | 'Background location' | 'Notifications' | 'Bluetooth',
  ): Promise<void> {
    await this.panel.getByLabel(label, { exact: true }).selectOption('Allowed');
  }

  async moveTo({ lat, lon }: Coordinates): Promise<void> {
    const field = this.panel.getByLabel('Coordinates');
    await field.fill(`${lat.toFixed(7)}, ${lon.toFixed(7)}`);
    await field.press('Enter');
  }

  /** Launches the app with `url` if it is not running. */
  async openLink(url: string): Promise<void> {
    await this.panel.getByLabel('Link', { exact: true }).fill(url);
    await this.panel.getByRole('button', { name: 'Open link' }).click();
  }

  async showToCamera(qrText: string): Promise<void> {
    await this.panel.getByLabel('Link', { exact: true }).fill(qrText);
    await this.panel.getByRole('button', { name: 'Show to camera' }).click();
  }

  /** Waits for the share sheet to hold a link with that path, and returns the link. */
  async readSharedLink(path: '/join' | '/p'): Promise<string> {
    const sharedText = this.panel.getByLabel('Shared text');
    await expect(sharedText).toContainText(`${path}#`);
    return (await sharedText.innerText()).replace(/.*(https:\S+).*/s, '$1');
  }

  /** The uid of the guest account that Firebase Auth saved on this phone. */
  readUid(): Promise<string> {
    return this.page.evaluate(() => {
      const key = Object.keys(sessionStorage).find((name) => name.startsWith('firebase:authUser'));
      return JSON.parse(sessionStorage.getItem(key ?? '') ?? '{}').uid;
    });
  }

  /** Returns a live list of each request's URL and body, from now on. */
  recordRequests(): string[] {
    const requests: string[] = [];
    this.page.on('request', (request) => {
      if (request.resourceType() !== 'fetch') return;
      requests.push(`${request.url()} ${request.postData() ?? ''}`);
    });
    return requests;
  }
}
