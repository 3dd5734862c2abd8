import type { Page } from '@playwright/test';

import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { emulateFontScale, findClippedText, findSmallTargets } from './support/layout-checks';
import { inspectEveryScreen } from './support/screen-tour';

// Reduced motion keeps axe from measuring contrast in the middle of a fade.
test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });
test.slow();

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0]?.html.slice(0, 200)}`);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious in the ${colorScheme} scheme`, async ({ page, standIn }) => {
    await page.addInitScript({ path: require.resolve('axe-core') });
    await page.emulateMedia({ colorScheme });
    expect(
      await inspectEveryScreen(new AppPage(page), standIn, () => findSeriousViolations(page)),
    ).toEqual([]);
  });
}

for (const fontScale of [1, 2]) {
  test(`no text is clipped at 320 points with text at ${fontScale * 100}%`, async ({
    page,
    standIn,
  }) => {
    await emulateFontScale(page, fontScale);
    expect(
      await inspectEveryScreen(new AppPage(page), standIn, () => findClippedText(page)),
    ).toEqual([]);
  });
}

test('every control has a 44-point target', async ({ page, standIn }) => {
  expect(
    await inspectEveryScreen(new AppPage(page), standIn, () => findSmallTargets(page)),
  ).toEqual([]);
});
