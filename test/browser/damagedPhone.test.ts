import { isUnconfirmed } from '@probewise/core';

import { startPreview } from '../support/browser';
import {
  finishCheckupInVirtualTime,
  readStoredResults,
  startFullCheckup,
} from '../support/finishCheckup';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

it('passes none of the three faults of iphone-damaged, whichever favourable button is pressed', async () => {
  const { page } = await preview.openApp({ device: 'iphone-damaged' }, { hasVirtualClock: true });

  await startFullCheckup(page);
  await finishCheckupInVirtualTime(page);

  const problems = Object.values(await readStoredResults(page))
    .filter(result => result.outcome === 'fail' || isUnconfirmed(result))
    .map(({ testKey, outcome }) => [testKey, outcome]);
  expect(Object.fromEntries(problems)).toEqual({
    microphone_back: 'skipped',
    camera_telephoto: 'fail',
    depth_sensor: 'skipped',
  });
  expect(await page.getByRole('img', { name: /^Grade [A-F]/ }).isVisible()).toBe(true);
}, 480_000);
