import { createTestPayload } from '../../test/support/records';
import { createConsoleClient, createTestServer } from '../../test/support/testServer';
import { resetPassword } from '../database/shops';

const HTML_INJECTION_TEXT = "<script>alert(1)</script>\u0000\u001b\ud800'); drop table shops; --";

let context, client;

async function signInAs(shop) {
  const shopClient = createConsoleClient(context.server);
  await shopClient.postForm('/sign-in', shop.credentials);
  return shopClient;
}

const receiveCheckup = (payload = createTestPayload(), codeOptions = {}) =>
  context.receiveCheckup(payload, codeOptions);

const readCodeStatus = async ({ code }) =>
  (await context.postJson('/codes/validate', { code })).json().status;

beforeEach(async () => {
  context = await createTestServer();
  client = await signInAs(context.shop);
});
afterEach(() => context.closeServer());

describe('signing in', () => {
  it('is required to read a checkup', async () => {
    const response = await context.server.inject(await receiveCheckup());

    expect(response.headers.location).toMatch(/^\/sign-in\?next=%2Fcheckups/);
  });

  it.each([
    ['/codes?before=7', '/codes?before=7'],
    ['//localhost:1/', '/'],
    ['/\\localhost:1/', '/'],
    ['/\t/localhost:1/', '/'],
    ['http://localhost:1/', '/'],
  ])('continues from the link %j to %s', async (next, expectedLocation) => {
    const response = await client.postForm('/sign-in', { ...context.shop.credentials, next });

    expect(response.headers.location).toBe(expectedLocation);
  });

  it('accepts a login in any letter case with white space around it', async () => {
    const { login, password } = context.shop.credentials;

    const otherClient = await signInAs({
      credentials: { login: ` ${login.toUpperCase()}\t`, password },
    });

    expect((await otherClient.getPage('/')).statusCode).toBe(200);
  });

  it.each([
    ['signing out', () => client.postForm('/sign-out')],
    [
      'a password reset',
      () => resetPassword(context.database, context.shop.credentials.login, 'other'),
    ],
  ])('ends the session on the server after %s', async (_name, endSession) => {
    const cookies = { ...client.cookies };

    await endSession();

    expect((await context.server.inject({ url: '/', cookies })).headers.location).toBe('/sign-in');
  });

  it('refuses a form without its CSRF token', async () => {
    expect((await client.postForm('/codes/new', { _csrf: 'other' })).statusCode).toBe(403);
  });
});

describe('codes', () => {
  it('issues a single-use code for 7 days by default', async () => {
    await client.postForm('/codes/new', { ticket: ' T-7 ' });

    const row = await context.database.selectFrom('pairing_codes').selectAll().executeTakeFirst();
    expect(row).toMatchObject({ ticket: 'T-7', is_reusable: false });
    expect((row.expires_at - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
  });

  it('keeps the typed ticket beside an error', async () => {
    const { body } = await client.postForm('/codes/new', { ticket: 'T-7', validDays: '0' });

    expect(body).toMatch(/value="T-7"[^]*from 1 to 365/);
  });

  it.each([
    ['one code for a double click', 'T-7', 1],
    ['another code when the same form is sent with another ticket', 'T-8', 2],
  ])('issues %s', async (_name, secondTicket, expectedCount) => {
    const [, formId] = /name="formId" value="([^"]+)"/.exec(
      (await client.getPage('/codes/new')).body
    );

    await Promise.all(
      ['T-7', secondTicket].map(ticket => client.postForm('/codes/new', { formId, ticket }))
    );

    expect(await context.database.selectFrom('pairing_codes').select('id').execute()).toHaveLength(
      expectedCount
    );
  });

  it('links a used code to its checkup', async () => {
    const { id, code } = await context.addCode();
    const { submissionId } = (
      await context.postJson('/sessions', { code, payload: createTestPayload() })
    ).json();

    expect((await client.getPage(`/codes/${id}`)).body).toContain(
      `href="/checkups/${submissionId}"`
    );
  });

  it('revokes a code', async () => {
    const pairingCode = await context.addCode();

    await client.postForm(`/codes/${pairingCode.id}/revoke`);

    expect(await readCodeStatus(pairingCode)).toBe('invalid');
  });
});

describe('checkups', () => {
  it('lists them newest first, 25 to a page', async () => {
    for (let index = 1; index <= 27; index += 1)
      await receiveCheckup(undefined, { ticket: `N${index}` });
    const listTickets = ({ body }) => body.match(/(?<=Ticket N)\d+/g).map(Number);

    const firstPage = await client.getPage('/');
    const secondPage = await client.getPage(`/${/\?before=\d+/.exec(firstPage.body)}`);

    expect(listTickets(firstPage)).toEqual(Array.from({ length: 25 }, (_, index) => 27 - index));
    expect(listTickets(secondPage)).toEqual([2, 1]);
  });

  it('stores markup and control characters in a note unchanged', async () => {
    const payload = createTestPayload({ notes: [{ text: HTML_INJECTION_TEXT }] });

    const response = await client.getPage(`${await receiveCheckup(payload)}/json`);

    expect(response.json()).toEqual(payload);
  });

  it('shows markup in a note, a model or a ticket as text', async () => {
    const payload = createTestPayload({ notes: [{ text: HTML_INJECTION_TEXT }] });
    payload.deviceProfile.model = HTML_INJECTION_TEXT;
    const checkupUrl = await receiveCheckup(payload, { ticket: '<script>' });

    for (const url of ['/', '/codes', checkupUrl]) {
      const { body } = await client.getPage(url);
      expect(body).toContain('&#60;script&#62;');
      expect(body).not.toMatch(/<script>|\u0000|\u001b/);
    }
  });

  it('deletes one', async () => {
    const checkupUrl = await receiveCheckup();

    await client.postForm(`${checkupUrl}/delete`);

    expect(await context.countSubmissions()).toBe(0);
  });

  it.each(['/checkups/7', '/?before=x', '/other'])('shows a "Not found" page for %s', async url => {
    expect(await client.getPage(url)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('<h2>Not found'),
    });
  });
});

describe('another shop', () => {
  let otherClient;

  beforeEach(async () => {
    otherClient = await signInAs(await context.addShop('Other Shop'));
  });

  it.each(['', '/json', '/delete'])('cannot read /checkups/:id%s', async suffix => {
    expect((await otherClient.getPage((await receiveCheckup()) + suffix)).statusCode).toBe(404);
  });

  it.each(['/', '/codes'])('finds nothing listed at %s', async url => {
    await receiveCheckup();

    expect((await otherClient.getPage(url)).body).toMatch(/No (checkups|codes) yet/);
  });

  it('cannot delete a checkup', async () => {
    await otherClient.postForm(`${await receiveCheckup()}/delete`);

    expect(await context.countSubmissions()).toBe(1);
  });

  it('cannot read a code', async () => {
    expect((await otherClient.getPage(`/codes/${(await context.addCode()).id}`)).statusCode).toBe(
      404
    );
  });

  it('cannot revoke a code', async () => {
    const pairingCode = await context.addCode();

    await otherClient.postForm(`/codes/${pairingCode.id}/revoke`);

    expect(await readCodeStatus(pairingCode)).toBe('valid');
  });
});
