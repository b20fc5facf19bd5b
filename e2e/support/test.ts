import { test as base, expect, type Locator, type Page } from '@playwright/test';
import storedTrips from '../../test/fixtures/storage/savedTrips.v1.json';

/** Wednesday 09:01 in Hyderabad. */
const DEFAULT_NOW = '2027-01-13T09:01:00+05:30';

const MAP_TIMEOUT_MS = 3000;

const LOOPBACK_URL_PATTERN = /^(http:\/\/127\.0\.0\.1:|blob:|data:)/;

/** The preview, driven as a rider would: by what is visible and by accessible names. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens `path` with the preview's scenario parameters, and waits for the first screen. */
  async open(path: string, scenario: Record<string, string | number> = {}) {
    const query = new URLSearchParams({ now: DEFAULT_NOW, ...scenario });
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Stores the trips "Work" and Ameerpet to Nampally. Call it before `open`. */
  async storeSavedTrips() {
    await this.page.addInitScript(
      text => localStorage.setItem('manzil.savedTrips', text),
      JSON.stringify(storedTrips),
    );
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button',
  ): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async press(...control: Parameters<App['getControl']>) {
    await this.getControl(...control).click();
  }

  /** Waits until no text has moved between two checks, so that a sheet or a list has settled. */
  async waitUntilStill() {
    let previousLayout = '';
    const hasSettled = async () => {
      const layout = await this.page.evaluate(() =>
        [...document.querySelectorAll('[dir=auto]:not([data-testid=map] *)')]
          .map(text => text.getBoundingClientRect().y)
          .join(),
      );
      const isUnchanged = layout === previousLayout;
      previousLayout = layout;
      return isUnchanged;
    };
    await expect.poll(hasSettled, { intervals: [250] }).toBe(true);
  }

  /** Waits until a map on screen has drawn its tiles. One that follows a train never rests. */
  async waitForMap() {
    const busyMap = this.page.locator('[data-testid=map]:not([data-is-idle=true]):visible');
    await busyMap.waitFor({ state: 'detached', timeout: MAP_TIMEOUT_MS }).catch(() => {});
  }

  async typeText(text: string) {
    await this.page.locator('input').filter({ visible: true }).fill(text);
  }
}

/** Every test fails on a console error, an uncaught exception or a request beyond loopback. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`Exception: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (!LOOPBACK_URL_PATTERN.test(request.url())) {
        problems.push(`Request beyond loopback: ${request.url()}`);
      }
    });

    await runTest(new App(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
