import { expect, type Page, test as baseTest } from '@playwright/test';

/** Drives the browser preview as a user does. Screens under the top one stay in the DOM. */
export class AppPage {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.getControl(name, 'heading');
  }

  /** A dialog's button follows the screen's button of the same name. */
  async pressButton(name: string | RegExp) {
    await this.getControl(name).last().click();
  }

  async openTab(name: string) {
    await this.page.getByLabel(`${name} tab`).click();
  }

  async runPanelAction(label: string) {
    await this.pressButton('Dev panel');
    await this.pressButton(label);
    await expect(this.getText('Working…')).toBeHidden();
    await this.pressButton('Dev panel');
  }

  async completeOnboarding() {
    const nextButton = this.getControl(/^(Continue|Scan now)$/);
    while ((await nextButton.getAttribute('aria-label')) === 'Continue') {
      const title = await this.page.getByRole('heading').first().innerText();
      await nextButton.click();
      await expect(this.getHeading(title)).toBeHidden();
    }
  }

  async runScan() {
    await this.pressButton('Scan now');
    await expect(this.getHeading('Scan result')).toBeVisible();
  }
}

/**
 * Only a browser logs these: react-native-web has no native driver for Paper's animations, and
 * Chromium reports each refused or failed request.
 */
const BROWSER_MESSAGE_PATTERN = /^(Animated: `useNativeDriver` is not|Failed to load resource)/;

/** Provides `app`: a fresh installation on Home. A page error or console warning fails the test. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('console', (message) => {
      const isWarningOrError = ['warning', 'error'].includes(message.type());
      if (isWarningOrError && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
        pageErrors.push(new Error(message.text()));
      }
    });
    const app = new AppPage(page);
    await page.goto('/');
    await app.completeOnboarding();

    await provideFixture(app);

    expect(pageErrors).toEqual([]);
  },
});
