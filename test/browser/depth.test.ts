import { pressButton, startPreview } from '../support/browser';

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterEach(() => Promise.all(preview.browser.contexts().map(context => context.close())));
afterAll(() => preview.stopPreview());

async function startTest(device, testName) {
  const app = await preview.openApp({ device });
  await pressButton(app.page, /^Hardware/);
  await pressButton(app.page, new RegExp(`^${testName}`));
  await pressButton(app.page, 'Continue');
  return app;
}

/** Waits for the first dot of the live view, then counts them. */
async function countDots(page) {
  const paths = page.getByRole('img', { name: /^Live/ }).locator('path[d*="h.01"]');
  await paths.first().waitFor({ state: 'attached' });
  return paths.evaluateAll(
    elements => elements.flatMap(element => element.getAttribute('d').match(/M/g)).length
  );
}

test.each(['Depth sensor', 'Face-mapping camera'])(
  '%s goes from Home through a live view to grade A on iphone-pro',
  async testName => {
    const { page, consoleErrors } = await startTest('iphone-pro', testName);
    expect(await countDots(page)).toBeGreaterThan(500);
    await page.getByRole('heading', { name: 'Results' }).waitFor();
    expect(
      await page
        .getByLabel(/Grade A/)
        .last()
        .isVisible()
    ).toBe(true);
    expect(consoleErrors).toEqual([]);
  }
);

test('the covered LiDAR of iphone-damaged shows an empty view at its prompt and fails', async () => {
  const { page } = await startTest('iphone-damaged', 'Depth sensor');
  await page.getByText('Do dots fill most of the picture?').waitFor();
  expect(await countDots(page)).toBeLessThan(50);
  await pressButton(page, 'No');
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  expect(await page.getByText('Measured little or nothing').first().isVisible()).toBe(true);
});

test('both tests are unavailable on android-budget', async () => {
  const { page } = await preview.openApp({ device: 'android-budget' });
  await pressButton(page, /^Hardware/);
  const section = page.getByRole('heading', { name: 'Not on this device' }).locator('..');
  expect(await section.innerText()).toMatch(/Depth sensor.*Face-mapping camera/i);
});
