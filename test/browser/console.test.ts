import { findButton, startPreview } from '../support/browser';
import { createTestPayload } from '../support/records';
import { createTestServer } from '../support/testServer';

let context, preview, shopUrl;

beforeAll(async () => {
  [context, preview] = await Promise.all([createTestServer(), startPreview()]);
  // A slow reply leaves the form on screen for the second click.
  context.server.addHook('onSend', async ({ method }) => {
    if (method === 'POST') await new Promise(resolve => setTimeout(resolve, 300));
  });
  shopUrl = await context.server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(async () => {
  await preview.stopPreview();
  await context.closeServer();
});

/** Follows a link while signed out, and signs in. */
async function signInAt(path) {
  const page = await preview.browser.newPage({ timezoneId: 'Asia/Kathmandu', locale: 'en-GB' });
  await page.goto(shopUrl + path);
  await page.getByLabel('Login').fill(context.shop.credentials.login);
  await page.getByLabel('Password').fill(context.shop.credentials.password);
  await findButton(page, 'Sign in').click();
  await findButton(page, 'Sign out').waitFor();
  await page.waitForLoadState();
  return page;
}

it('continues to the link that was opened while signed out', async () => {
  const path = await context.receiveCheckup(createTestPayload());

  expect((await signInAt(path)).url()).toBe(shopUrl + path);
});

it('shows every time on a report in the clerk’s time zone', async () => {
  const timestamp = '2027-01-05T14:05:00.000Z';
  const path = await context.receiveCheckup(createTestPayload({ createdAt: timestamp }));
  await context.database.updateTable('submissions').set({ received_at: timestamp }).execute();

  const text = await (await signInAt(path)).getByRole('main').innerText();

  expect(new Set(text.match(/\d\d:\d\d/g))).toEqual(new Set(['19:50']));
});

it('downloads a checkup under a ticket in another script', async () => {
  const path = await context.receiveCheckup(createTestPayload(), { ticket: 'Заказ 7' });
  const page = await signInAt(path);
  const downloading = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download JSON' }).click();

  expect((await downloading).suggestedFilename()).toMatch(/^Probewise-.+-Заказ-7-v1\.json$/);
});

it('issues one code for a double click', async () => {
  const page = await signInAt('/codes/new');
  await page.getByLabel('Your ticket reference').fill('Twice');

  await findButton(page, 'Issue code').dblclick({ delay: 100 });
  await page.getByLabel('Pairing code').waitFor();

  const codes = context.database.selectFrom('pairing_codes').where('ticket', '=', 'Twice');
  expect(await codes.select('id').execute()).toHaveLength(1);
});

it.each([
  ['Keep it', 'valid'],
  ['Revoke code', 'invalid'],
])('asks before revoking, and "%s" leaves the code %s', async (answer, expectedStatus) => {
  const { id, code } = await context.addCode();
  const page = await signInAt(`/codes/${id}`);

  await findButton(page, 'Revoke').click();
  await findButton(page, answer).click();
  await page.getByRole('alertdialog').waitFor({ state: 'hidden' });

  expect((await context.postJson('/codes/validate', { code })).json().status).toBe(expectedStatus);
});
