// Draws the app icon, adaptive icon and splash images from the mark. Run with `npm run icons`.
import { chromium } from '@playwright/test';
import { darkColors, lightColors } from '../design-system/tokens/colors';
import { MARK_LEAF_PATH, MARK_LEAVES, MARK_VIEW_BOX } from '../design-system/tokens/mark';
import { findChromium } from './find-chromium';

const IMAGE_SIZE = 1024;

/** `markShare` is the mark's part of the width. Android masks all but the middle 61% of an adaptive icon. */
const IMAGES = [
  { name: 'icon', color: lightColors.page, background: lightColors.action.fill, markShare: 0.68 },
  { name: 'adaptive-icon', color: lightColors.page, background: 'transparent', markShare: 0.5 },
  { name: 'splash-light', color: lightColors.action.fill, background: 'transparent', markShare: 0.9 },
  { name: 'splash-dark', color: darkColors.action.fill, background: 'transparent', markShare: 0.9 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  const leaves = MARK_LEAVES.map(
    ({ transform, opacity }) => `<path d="${MARK_LEAF_PATH}" transform="${transform}" opacity="${opacity}"/>`,
  );

  for (const { name, color, background, markShare } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${IMAGE_SIZE * markShare}" viewBox="${MARK_VIEW_BOX}" fill="${color}">${leaves.join('')}</svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void generateIcons();
