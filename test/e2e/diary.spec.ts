import { expect, test } from './preview';

test('a meal logged after first run is still there after a reload', async ({ preview, page }) => {
  await preview.openPath('/');
  await preview.pressControl('I understand');
  await preview.pressControl('Continue');
  await preview.pressControl('Skip');
  await preview.pressControl('Search foods');
  await preview.enterText('Food or meal', 'whole milk');
  await preview.pressControl(/^Milk, whole/);
  await preview.pressControl('Add to meal');
  await preview.pressControl('Save meal');
  await expect(preview.getControl(/^Lactose:.*red$/)).toBeVisible();

  await page.reload();

  await expect(preview.getControl(/^Dinner,.*Milk/)).toBeVisible();
});

test('a swipe to the right shows the previous day', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await page.mouse.move(80, 560);
  await page.mouse.down();
  await page.mouse.move(300, 560, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('on a small screen with eight items, Notes and Save are both visible', async ({ preview, page }) => {
  await preview.openDemoDiary({ dayCount: 0 });
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.pressControl('Search foods');
  await preview.enterText('Food or meal', 'egg, rice, carrot, spinach, salmon, kiwi, oats, cheddar');
  await preview.pressControl('Add 8 items');
  await page.getByRole('textbox', { name: 'Notes' }).focus();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 1 });
  await expect(preview.getControl('Save meal')).toBeInViewport({ ratio: 1 });
});

test('in a wide window, the development panel loads the demo diary', async ({ preview, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await preview.openPath('/');
  await preview.pressControl('Load demo diary');

  await expect(preview.getControl(/^Breakfast,/)).toBeVisible();
});
