import { findButton, pauseClock, pressButton, startPreview } from '../support/browser';

const POLL_INTERVAL_MS = 200;

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterEach(() => preview.closePages());
afterAll(() => preview.stopPreview());

async function startTest(device, testName) {
  const app = await preview.openApp({ device }, { hasVirtualClock: true });
  await pressButton(app.page, /^Hardware/);
  await pressButton(app.page, new RegExp(`^${testName}`));
  await findButton(app.page, 'Continue').waitFor();
  await pauseClock(app.page);
  await pressButton(app.page, 'Continue');
  return app;
}

async function advanceUntilPresent(locator) {
  while ((await locator.count()) === 0) await locator.page().clock.runFor(POLL_INTERVAL_MS);
}

/** Waits for the first dot of the picture called `name`, then counts them. */
async function countDots(page, name) {
  const paths = page.getByRole('img', { name }).locator('path[d*="h."]');
  await advanceUntilPresent(paths);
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
    await advanceUntilPresent(page.getByRole('heading', { name: `${testName} passed` }));
    expect(consoleErrors).toEqual([]);
  }
);

test('the covered LiDAR of iphone-damaged keeps an empty view and its check at the prompt', async () => {
  const { page } = await startTest('iphone-damaged', 'LiDAR');
  await advanceUntilPresent(findButton(page, 'Record as faulty'));
  expect(await countDots(page, /^Live/)).toBeLessThan(50);
  expect(await page.getByText('0% · needs 40%').isVisible()).toBe(true);
});

test('both tests are unavailable on android-budget', async () => {
  const { page } = await preview.openApp({ device: 'android-budget' });
  await pressButton(page, /^Hardware/);
  const section = page.getByRole('heading', { name: 'Not on this device' }).locator('..');
  expect(await section.innerText()).toMatch(/Depth sensor.*Face-mapping camera/i);
});
