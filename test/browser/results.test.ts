import {
  COSMETIC_AREAS,
  createResultTranslator,
  renderReportDocument,
  TEST_KEYS,
} from '@probewise/core';

import { findButton, pauseClock, pressButton, startPreview } from '../support/browser';
import { createTestRecord } from '../support/records';
import { seedStorage } from '../support/seedStorage';

/** The smallest printed area, in CSS pixels: US Letter on iOS. */
const PRINTED_AREA = { width: 665, height: 890 };

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterEach(() => preview.closePages());
afterAll(() => preview.stopPreview());

async function launchWithCheckups(count) {
  const { page } = await preview.openApp({ device: 'iphone-pro' }, { hasVirtualClock: true });
  const { values } = seedStorage(Array.from({ length: count }, () => createTestRecord()));
  await page.evaluate(
    entries => entries.forEach(entry => localStorage.setItem(...entry)),
    [...values]
  );
  await page.reload();
  return page;
}

async function doubleTapButton(page, name) {
  await findButton(page, name).waitFor();
  await pauseClock(page);
  await findButton(page, name).click({ position: { x: 40, y: 20 } });
  await page.clock.runFor(120);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
}

it('presses nothing below "Save notes" on a double tap', async () => {
  const page = await launchWithCheckups(1);
  await pressButton(page, /Last full checkup/);
  await pressButton(page, 'Add cosmetic notes');
  await page.getByRole('radio', { name: 'Light' }).click();

  await doubleTapButton(page, 'Save notes');

  expect(await findButton(page, 'Edit cosmetic notes').isVisible()).toBe(true);
});

it('presses nothing below "Delete" on a double tap', async () => {
  const page = await launchWithCheckups(8);
  await page.getByText('History').click();
  await findButton(page, /Full checkup/).click({ delay: 800 });

  await doubleTapButton(page, 'Delete');

  expect(await page.getByRole('button', { name: /Full checkup/ }).count()).toBe(7);
});

it.each([
  [5, 0],
  [12, 0],
  [8, 4],
])(
  'fits page one of the report with %i faults and %i long notes',
  async (faultCount, noteCount) => {
    const record = createTestRecord({
      outcomes: Object.fromEntries(TEST_KEYS.slice(-faultCount).map(testKey => [testKey, 'fail'])),
      notes: COSMETIC_AREAS.slice(0, noteCount).map(area => ({
        area,
        text: 'Deep dent '.repeat(50),
      })),
    });
    const page = await preview.browser.newPage({ viewport: PRINTED_AREA });
    await page.emulateMedia({ media: 'print' });

    await page.setContent(renderReportDocument(createResultTranslator(), record));

    const { y, height } = await page.locator('section').first().boundingBox();
    expect(y + height).toBeLessThan(PRINTED_AREA.height);
  }
);
