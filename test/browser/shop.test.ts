import fastifyCors from '@fastify/cors';

import { pressButton, startPreview } from '../support/browser';
import { createTestServer } from '../support/testServer';

let context, preview;

beforeAll(async () => {
  [context, preview] = await Promise.all([createTestServer(), startPreview()]);
});
afterAll(async () => {
  await preview.stopPreview();
  await context.closeServer();
});

it('shows the clerk a checkup that was sent with a code from the console', async () => {
  await context.server.register(fastifyCors);
  const shopUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });
  const clerkPage = await preview.browser.newPage();
  await clerkPage.goto(shopUrl);
  await clerkPage.getByLabel('Login').fill(context.shop.credentials.login);
  await clerkPage.getByLabel('Password').fill(context.shop.credentials.password);
  await pressButton(clerkPage, 'Sign in');
  await clerkPage.getByRole('link', { name: 'New code' }).click();
  await clerkPage.getByLabel('Your ticket reference').fill('R-2041');
  await pressButton(clerkPage, 'Issue code');
  const code = await clerkPage.getByLabel('Pairing code').textContent();

  const { page, consoleErrors } = await preview.openApp({ device: 'iphone-pro', shopUrl });
  await pressButton(page, /^Hardware/);
  await pressButton(page, /^Storage/);
  await pressButton(page, 'Send to shop');
  await page.getByRole('textbox').pressSequentially(code.toLowerCase());
  await pressButton(page, 'Agree and send');
  await page.getByRole('heading', { name: 'Sent to Fixit Corner' }).waitFor();

  await clerkPage.getByRole('link', { name: 'See checkups' }).click();
  await clerkPage.getByRole('link', { name: 'Ticket R-2041' }).click();
  expect(await clerkPage.getByRole('article').textContent()).toMatch(
    /iPhone 15 Pro[^]*Storage passed[^]*Advertised capacity: 256 GB/
  );
  expect(consoleErrors).toEqual([]);
});
