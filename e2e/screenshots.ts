import { LANGUAGES } from '../src/i18n/languages';
import { findClippedTexts } from './support/findClippedTexts';
import { openScreenState, SCREEN_STATES } from './support/screenStates';
import { expect, test } from './support/test';

const LAYOUTS = [
  { name: '390', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: '320', viewport: { width: 320, height: 640 }, fontScale: 1 },
  { name: '320-large-text', viewport: { width: 320, height: 640 }, fontScale: 2 },
];

const COLOR_SCHEMES = ['light', 'dark'] as const;

for (const { name: layoutName, viewport, fontScale } of LAYOUTS) {
  test.describe(`layout=${layoutName};`, () => {
    test.use({ viewport });

    for (const language of LANGUAGES) {
      for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
        test(`language=${language}; state=${stateName};`, async ({ app, page }) => {
          await openScreenState(app, state, language, { fontScale });

          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await app.waitUntilStill();
            await app.waitForMap();
            await page.screenshot({
              path: `screenshots/${layoutName}/${language}-${colorScheme}/${stateName}.png`,
            });
          }

          expect(await findClippedTexts(page)).toEqual([]);
        });
      }
    }
  });
}
