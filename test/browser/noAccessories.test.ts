import { DESKTOP_VIEWPORT, startPreview } from '../support/browser';
import {
  finishCheckupInVirtualTime,
  readStoredResults,
  startFullCheckup,
} from '../support/finishCheckup';

let preview, headings, results;

beforeAll(async () => {
  preview = await startPreview();
  const { page } = await preview.openApp(
    { device: 'iphone-pro' },
    { viewport: DESKTOP_VIEWPORT, hasVirtualClock: true }
  );
  await page.getByText('Surroundings').click();
  for (const name of ['Charging cable', 'Charging pad', 'SIM or eSIM', 'Wi-Fi']) {
    await page.getByRole('checkbox', { name, exact: true }).uncheck();
  }

  await startFullCheckup(page);
  for (const name of ['Charging cable', 'Charging pad'])
    await page.getByRole('switch', { name }).click();
  headings = await finishCheckupInVirtualTime(page);
  results = Object.values(await readStoredResults(page));
}, 480_000);
afterAll(() => preview.stopPreview());

describe('a first run with no SIM, Wi-Fi or charger', () => {
  it('passes every test but those that need them, which are skipped', () => {
    const otherResults = results
      .filter(({ outcome }) => outcome !== 'pass' && outcome !== 'unsupported')
      .map(({ testKey, outcome, reason }) => `${testKey} ${outcome}: ${reason}`);

    expect(otherResults).toEqual([
      'wifi skipped: wifi_not_joined',
      'cellular_network skipped: sim_absent',
      'cellular_call skipped: sim_absent',
      'charging_wired skipped: charger_missing',
      'charging_wireless skipped: pad_missing',
    ]);
  });

  it('never asks about them after Get ready', () => {
    const runnerHeadings = headings
      .slice(0, -1)
      .filter(heading => !heading.startsWith('Get ready'));

    expect(runnerHeadings.filter(heading => /SIM|Wi-Fi|cable|pad\b|call/i.test(heading))).toEqual(
      []
    );
  });

  it('shows no instruction or question twice', () => {
    // "LiDAR works" and its like ask for nothing, and the instruction that they interrupt goes on.
    const requests = headings
      .filter(heading => !heading.endsWith(' works'))
      .filter((heading, index, others) => heading !== others[index - 1]);

    expect(requests).toEqual([...new Set(requests)]);
  });
});
