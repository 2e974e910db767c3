import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

/** Friday 8 January 2027, 19:20 in London. */
const PREVIEW_NOW = new Date('2027-01-08T19:20:00Z');

const PHONE_SIZES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const BUSY_SELECTOR = '[aria-busy=true], [aria-label=Loading]';
const TRANSITION_MS = 200;

async function createPreview(page) {
  const session = await page.context().newCDPSession(page);

  async function setPhoneSize({ insets, ...viewport }) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function setColorScheme(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
  }

  function waitUntilLoaded() {
    return expect(page.locator(BUSY_SELECTOR).filter({ visible: true })).toHaveCount(0);
  }

  async function openPath(path) {
    await page.goto(path);
    await page.getByRole('button').first().waitFor({ timeout: 120_000 });
  }

  /** Finds a button, chip, segment, switch or tab on the visible screen by its accessible name. */
  function getControl(name) {
    return ['button', 'radio', 'checkbox', 'switch', 'tab']
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((locator, next) => locator.or(next))
      .last();
  }

  async function listSeriousViolations() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`);
  }

  await page.clock.setSystemTime(PREVIEW_NOW);
  // Without this, saving a source file reloads the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await setPhoneSize(PHONE_SIZES[0]);

  return {
    openPath,
    getControl,
    listSeriousViolations,
    setColorScheme,
    waitUntilLoaded,
    pressControl: (name) => getControl(name).click(),
    enterText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    setConditions: (changes) =>
      page.evaluate((state) => globalThis.sixleafDev.controls.setState(state), changes),

    /** Starts on Today with first run completed and `dayCount` days of the demo diary; 0 gives an empty one. */
    async openDemoDiary(options = {}) {
      await openPath('/');
      await page.evaluate((demoOptions) => globalThis.sixleafDev.loadDemoDiary(demoOptions), options);
      await getControl('Log meal').waitFor();
    },

    /** Scrolls the visible screen so that the element with this text is at the top. */
    scrollToText: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'start' })),

    /** Saves the current state at both sizes and in both themes, and reports serious axe violations. */
    async captureScreen(name, { isLoading = false } = {}) {
      if (!isLoading) await waitUntilLoaded();
      for (const phoneSize of [...PHONE_SIZES].reverse()) {
        await setPhoneSize(phoneSize);
        for (const colorScheme of ['dark', 'light']) {
          await setColorScheme(colorScheme);
          await page.screenshot({ path: `screenshots/${name}-${phoneSize.width}-${colorScheme}.png` });
        }
      }
      expect.soft(await listSeriousViolations(), `axe violations in ${name}`).toEqual([]);
    },
  };
}

/** Adds the `preview` fixture, which drives the dev entry. An uncaught page error fails the test. */
export const test = base.extend({
  preview: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(await createPreview(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
