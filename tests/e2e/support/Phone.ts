import { expect } from '@playwright/test';
import type { Page, Request } from '@playwright/test';

import type { Translate } from './createTranslator';

type Name = string | RegExp;
type TabName = 'LiveMap' | 'History' | 'Alerts' | 'Zones' | 'Rules' | 'Settings';

interface PhoneConfig {
  apiUrl: string;
  insets: string;
  t: Translate;
}

/** The browser preview in one page, with the actions that every test needs. */
export class Phone {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly config: PhoneConfig,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Starts the app, signed in as `caregiver` unless that is null. */
  async launchApp(
    caregiver: { token: string } | null,
    previewParameters: Record<string, string> = {},
  ) {
    if (caregiver) {
      await this.page.addInitScript(
        (token) => localStorage.setItem('sessionToken', token),
        caregiver.token,
      );
    }
    // A Metro server at PREVIEW_URL would otherwise reload the page when a source file changes.
    await this.page.routeWebSocket(/./, () => undefined);
    const { apiUrl: api, insets } = this.config;
    const query = new URLSearchParams({ api, insets, ...previewParameters });
    await this.page.goto(`${process.env.PREVIEW_URL!}/?${query.toString()}`);
  }

  /** Screens lower in the stack stay in the document, so this matches visible text only. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getButton(name: Name) {
    // An open sheet comes last in the document.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async pressButton(name: Name) {
    await this.getButton(name).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  /** Opens a wearer's Live map from the Device list. */
  async openDevice(wearerName: string) {
    await this.pressButton(new RegExp(`^${wearerName},`));
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name: this.config.t(`common.tabs.${name}`) }).click();
  }

  /** Makes the API requests whose path matches the glob `pathPattern` fail. */
  async failRequests(pathPattern = '/**') {
    await this.page.route(this.config.apiUrl + pathPattern, (route) => route.abort());
  }

  /** Leaves the API requests whose path matches the glob `pathPattern` unanswered. */
  async stallRequests(pathPattern = '/**') {
    await this.page.route(this.config.apiUrl + pathPattern, () => undefined);
  }

  /** Leaves the app and returns to it, which reloads the visible data. */
  async resumeApp() {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  async goOffline() {
    await expect.poll(() => this.pendingRequests.size).toBe(0);
    await this.failRequests();
    await this.resumeApp();
  }
}
