import { DESKTOP_VIEWPORT, startPreview } from '../support/browser';
import { finishCheckupInRealTime, startFullCheckup } from '../support/finishCheckup';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

it('finishes a full checkup on iphone-pro with only a mouse', async () => {
  const { page, consoleErrors } = await preview.openApp(
    { device: 'iphone-pro' },
    { viewport: DESKTOP_VIEWPORT }
  );

  await startFullCheckup(page);
  await finishCheckupInRealTime(page);

  expect(await page.getByText('41 of 41 tested').last().isVisible()).toBe(true);
  expect(await page.getByText('No problems found').last().isVisible()).toBe(true);
  expect(await page.getByRole('img', { name: 'Grade A' }).isVisible()).toBe(true);
  expect(consoleErrors).toEqual([]);
}, 480_000);
