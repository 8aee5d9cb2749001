import type {CDPSession, FileChooser, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {DEFAULT_STUB_STATE, STUB_STATE_STORAGE_KEY, type StubState} from '../../dev/device/stubState';
import {APP_URL} from './environment';

/** Controls the preview's stub adapters. Works before the app is opened, and across reloads. */
export class StubDevice {
  private cdpSession?: CDPSession;

  constructor(private readonly page: Page) {}

  async getState(): Promise<StubState> {
    const json = await this.page.evaluate(key => localStorage.getItem(key), STUB_STATE_STORAGE_KEY);
    return {...DEFAULT_STUB_STATE, ...JSON.parse(json ?? '{}')};
  }

  async setState(changes: Partial<StubState>) {
    await this.page.evaluate(
      ([key, values]) =>
        localStorage.setItem(
          key,
          JSON.stringify({...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values}),
        ),
      [STUB_STATE_STORAGE_KEY, changes] as const,
    );
  }

  /** Sets the image that the camera captures from now on. */
  async setCameraPhoto(filePath: string) {
    const cameraPhotoUrl = `${APP_URL}/camera/${randomUUID()}${path.extname(filePath)}`;
    await this.page.route(cameraPhotoUrl, route => route.fulfill({path: filePath}));
    await this.setState({cameraPhotoUrl});
  }

  /** Runs openPicker, then selects `files` in the file picker that it opens. */
  async pickFiles(openPicker: () => Promise<void>, files: Parameters<FileChooser['setFiles']>[0]) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(files);
  }

  /** Selects a YYYY-MM-DD date in the open date picker. */
  async pickDate(date: string) {
    await this.page.getByLabel('Date picker').fill(date);
  }

  async pressNotification(notificationId: string) {
    await this.page.evaluate(id => window.pressNotification(id), notificationId);
  }

  async setSafeAreaInsets(insets: {top: number; bottom: number}) {
    // The override lasts as long as its session, so the session is shared and never detached.
    this.cdpSession ??= await this.page.context().newCDPSession(this.page);
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }

  /** Disconnects the network. The preview's own files still load, as an installed app's do. */
  async goOffline() {
    const context = this.page.context();
    await context.route(`${APP_URL}/**`, async route => route.fulfill({response: await route.fetch()}));
    // Chromium resets navigator.onLine to true when a document is loaded through a route.
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', {configurable: true, get: () => !sessionStorage.isOffline}),
    );
    await this.page.evaluate(() => sessionStorage.setItem('isOffline', 'true'));
    await context.setOffline(true);
  }

  async goOnline() {
    const context = this.page.context();
    await context.setOffline(false);
    await context.unroute(`${APP_URL}/**`);
    await this.page.evaluate(() => {
      sessionStorage.removeItem('isOffline');
      window.dispatchEvent(new Event('online'));
    });
  }
}
