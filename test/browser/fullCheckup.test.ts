import { findButton, pressButton, startPreview } from '../support/browser';

/** Every button that a person with a healthy phone presses to go on. */
const FORWARD_BUTTON =
  /^(Continue|Show the colours|\w+ · tap to go on|No, all clear|Yes\b.*|Open the dialer|The cable is in|It’s on the pad)$/;

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

it('finishes a full checkup on iphone-pro with only a mouse', async () => {
  const { page, consoleErrors } = await preview.openApp(
    { device: 'iphone-pro' },
    { viewport: { width: 1280, height: 900 } }
  );
  const resultsHeading = page.getByRole('heading', { name: 'Results' });

  await pressButton(page, 'Start full checkup');
  while (!(await resultsHeading.isVisible())) {
    if (await findButton(page, FORWARD_BUTTON).isVisible()) await pressButton(page, FORWARD_BUTTON);
    await page.waitForTimeout(500);
  }

  expect(await page.getByText('41 of 41 tested').last().isVisible()).toBe(true);
  expect(await page.getByText('No problems found').last().isVisible()).toBe(true);
  expect(await page.getByRole('img', { name: 'Grade A' }).isVisible()).toBe(true);
  expect(consoleErrors).toEqual([]);
}, 480_000);
