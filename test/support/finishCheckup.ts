import { pauseClock, pressButton } from './browser';

const POLL_INTERVAL_MS = 400;

/** The buttons that go on with the checkup, most favourable first. */
const BUTTON_PATTERNS = [
  /^(No, all clear|Yes\b(?!, some).*)$/,
  /^(Continue|Show the colours|\w+ · tap to go on|Open the dialer|The cable is in|It’s on the pad)$/,
  /^Skip for now$/,
];

async function pressFavorableButton(app) {
  for (const name of BUTTON_PATTERNS) {
    const button = app.getByRole('button', { name, disabled: false }).last();
    // The runner can move on by itself between the check and the click.
    if (await button.isVisible()) return button.click({ timeout: 2000 }).catch(() => {});
  }
}

/**
 * Goes from Get ready to Results with only a mouse, always by the most favourable button. Resolves
 * to the headings of each screen or panel on the way.
 */
async function finishCheckup(page, advanceTime) {
  const app = page.locator('#root');
  const headings = [];
  while (!headings.at(-1)?.startsWith('Results')) {
    await pressFavorableButton(app);
    await advanceTime(POLL_INTERVAL_MS);
    const heading = (await app.getByRole('heading').allInnerTexts()).join(' / ');
    if (heading !== '' && heading !== headings.at(-1)) headings.push(heading);
  }
  return headings;
}

export function finishCheckupInRealTime(page) {
  return finishCheckup(page, durationMs => page.waitForTimeout(durationMs));
}

export async function finishCheckupInVirtualTime(page) {
  await pauseClock(page);
  return finishCheckup(page, durationMs => page.clock.runFor(durationMs));
}

export async function startFullCheckup(page) {
  await pressButton(page, 'Start full checkup');
  await page.getByText('Get ready').waitFor();
}

/** The stored results of the only session, by test key. */
export async function readStoredResults(page) {
  const entries = await page.evaluate('Object.entries(localStorage)');
  const [, text] = entries.find(([key]) => key.startsWith('session:'));
  return Object.fromEntries(JSON.parse(text).data.results.map(result => [result.testKey, result]));
}
