import path from 'node:path';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { chromium } from 'playwright-core';

import { findChromium } from './findChromium';

/** Wide enough for the panel of simulated hardware. */
export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const PAUSE_MARGIN_MS = 10_000;
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Serves the output of `npm run build:preview` on loopback, and starts Chromium. */
export async function startPreview() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(__dirname, '../../dev/dist') });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });

  /**
   * Opens the app with empty storage. `query` holds the preview's parameters, such as `device`.
   * A virtual clock runs at real speed until `pauseClock`.
   */
  async function openApp(query, { viewport = PHONE_VIEWPORT, hasVirtualClock = false } = {}) {
    const page = await browser.newPage({ viewport });
    if (hasVirtualClock) await page.clock.install();
    const consoleErrors = [];
    page.on('pageerror', error => consoleErrors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    await page.goto(`${origin}/?${new URLSearchParams(query)}`);
    return { page, consoleErrors };
  }

  async function closePages() {
    await Promise.all(browser.contexts().map(context => context.close()));
  }

  async function stopPreview() {
    await browser.close();
    await server.close();
  }

  return { server, browser, openApp, closePages, stopPreview };
}

/** After this, only `page.clock.runFor` advances the app's time, whatever the machine's load. */
export async function pauseClock(page) {
  // `pauseAt` rejects a time that has passed when the call arrives.
  await page.clock.pauseAt(Date.now() + PAUSE_MARGIN_MS);
}

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Waits first, because the runner drops a tap that follows another at once. */
export async function pressButton(page, name) {
  await page.waitForTimeout(400);
  await findButton(page, name).click();
}
