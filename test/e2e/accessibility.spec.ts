import { expect, test } from './preview';

const MIN_TARGET_SIZE = 44;

/** The controls that lead from Today to each screen. */
const SCREENS = {
  Today: [],
  Log: ['Log meal'],
  Protocol: ['Protocol'],
  Patterns: ['Patterns'],
  Settings: ['Settings'],
  'Symptom entry': ['Log symptom'],
  'Amount sheet': ['Search foods', /^Egg, /],
  'Meal Review': [/^Lunch,/, 'Edit'],
};

/** Switches are left out: they are the platform's own, and their touch area extends beyond their bounds. */
function listSmallTargets(page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab], input:not([role=switch]), textarea')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minimumSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const [screenName, controlNames] of Object.entries(SCREENS)) {
  test(`${screenName} is accessible in both themes`, async ({ preview, page }) => {
    await preview.openDemoDiary({ dayCount: 40 });
    for (const controlName of controlNames) await preview.pressControl(controlName);
    await preview.waitUntilLoaded();

    for (const colorScheme of ['light', 'dark']) {
      await preview.setColorScheme(colorScheme);
      expect(await preview.listSeriousViolations()).toEqual([]);
    }
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
