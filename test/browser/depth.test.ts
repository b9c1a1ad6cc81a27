import { findButton, pressButton, startPreview } from '../support/browser';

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

/** Waits for the first dot of the picture called `name`, then counts them. */
async function countDots(page, name) {
  const paths = page.getByRole('img', { name }).locator('path[d*="h."]');
  await paths.first().waitFor({ state: 'attached' });
  return paths.evaluateAll(
    elements => elements.flatMap(element => element.getAttribute('d').match(/M/g)).length
  );
}

test.each(['LiDAR', 'Face ID camera'])(
  '%s goes from a live view through a point cloud to a pass',
  async testName => {
    const { page, consoleErrors } = await startTest('iphone-pro', testName);
    expect(await countDots(page, /^Live/)).toBeGreaterThan(500);
    expect(await countDots(page, /in 3D, as the/)).toBeGreaterThan(2000);
    await page.getByText(`${testName} passed`).last().waitFor();
    expect(consoleErrors).toEqual([]);
  }
);

test('the covered LiDAR of iphone-damaged keeps an empty view and its check at the prompt', async () => {
  const { page } = await startTest('iphone-damaged', 'LiDAR');
  await findButton(page, 'Record as faulty').waitFor();
  expect(await countDots(page, /^Live/)).toBeLessThan(50);
  expect(await page.getByText('0% · needs 40%').isVisible()).toBe(true);
});

test('both tests are unavailable on android-budget', async () => {
  const { page } = await preview.openApp({ device: 'android-budget' });
  await pressButton(page, /^Hardware/);
  const section = page.getByRole('heading', { name: 'Not on this device' }).locator('..');
  expect(await section.innerText()).toMatch(/Depth sensor.*Face-mapping camera/i);
});
