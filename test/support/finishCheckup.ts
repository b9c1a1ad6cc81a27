import { setTimeout } from 'node:timers/promises';

import { pressButton } from './browser';

const POLL_INTERVAL_MS = 400;

/** The buttons that go on with the checkup, most favourable first. */
const BUTTON_PATTERNS = [
  /^(No, all clear|Yes\b(?!, some).*)$/,
  /^(Continue|Show the colours|\w+ · tap to go on|Open the dialer|The cable is in|It’s on the pad)$/,
  /^Skip for now$/,
];

async function pressFavorableButton(page) {
  for (const name of BUTTON_PATTERNS) {
    const button = page.getByRole('button', { name, disabled: false }).last();
    // The runner can move on by itself between the check and the click.
    if (await button.isVisible()) return button.click({ timeout: 2000 }).catch(() => {});
  }
}

/**
 * Goes from Home to Results with only a mouse, always by the most favourable button. Resolves to the
 * headings of each screen or panel on the way.
 */
export async function finishCheckup(page) {
  const headings = [];
  while (!headings.at(-1)?.startsWith('Results')) {
    await pressFavorableButton(page);
    await setTimeout(POLL_INTERVAL_MS);
    const heading = (await page.getByRole('heading').allInnerTexts()).join(' / ');
    if (heading !== '' && heading !== headings.at(-1)) headings.push(heading);
  }
  return headings;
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
