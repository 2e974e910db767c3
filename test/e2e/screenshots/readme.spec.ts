import { test } from '../preview';

/** Writes the README's picture. */
test('README strip', async ({ preview, page, browser }) => {
  const images = [];
  async function addScreen(colorScheme = 'light') {
    await preview.waitUntilLoaded();
    await preview.setColorScheme(colorScheme);
    images.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
  }

  await preview.openDemoDiary();
  await addScreen();
  await preview.pressControl('Search foods');
  await preview.enterText('Food or meal', '140 g salmon, 30 g avocado, 75 g broccoli');
  await preview.pressControl('Add 3 items');
  await addScreen();
  await preview.pressControl('Edit Avocado');
  await preview.pressControl('More');
  await addScreen();
  await preview.pressControl('Close');
  await preview.pressControl('Discard');
  await preview.pressControl('Discard');
  await preview.pressControl('Protocol');
  await addScreen();
  await preview.pressControl('Patterns');
  await page.getByText('Stands out').first().waitFor();
  await addScreen('dark');

  const stripPage = await browser.newPage({
    viewport: { width: 1600, height: 700 },
    deviceScaleFactor: 1.25,
  });
  await stripPage.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: flex; align-items: center; justify-content: space-evenly; background: #d9d5c9 }
      img { width: 300px; border-radius: 32px }
    </style>${images.join('')}`);
  await stripPage.screenshot({ path: 'docs/screenshots.png' });
});
