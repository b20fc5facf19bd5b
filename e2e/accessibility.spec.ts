import AxeBuilder from '@axe-core/playwright';
import { LANGUAGES } from '../src/i18n/languages';
import { findClippedTexts } from './support/findClippedTexts';
import { openScreenState, SCREEN_STATES } from './support/screenStates';
import { expect, test } from './support/test';

/** One state of each screen and sheet. `npm run screenshots` checks all of them for clipping. */
const AUDITED_STATES = [
  'home',
  'planner-time-picker',
  'planner-same-station',
  'search-results',
  'trip',
  'trip-save',
  'alert-setup',
  'alert-active',
  'tracking-estimate',
  'map-station',
  'map-options',
  'lines',
  'line',
  'station',
  'timetable',
  'nearby',
  'phases',
  'saved',
  'settings',
  'about',
];

const LONG_NAME_STATES = ['planner-recent', 'trip-long-names', 'alert-long-names', 'alert-active'];

for (const name of AUDITED_STATES) {
  test(`axe finds nothing serious in ${name}`, async ({ app, page }) => {
    await openScreenState(app, SCREEN_STATES[name], 'en');

    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}

test.describe('with 200% text at 320 dp', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const language of LANGUAGES) {
    for (const name of LONG_NAME_STATES) {
      test(`nothing is clipped in ${name} (${language})`, async ({ app, page }) => {
        await openScreenState(app, SCREEN_STATES[name], language, { fontScale: 2 });

        expect(await findClippedTexts(page)).toEqual([]);
      });
    }
  }
});
