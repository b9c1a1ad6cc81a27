import { formatSessionId, TEST_KEYS } from '@probewise/core';

import { createTestPayload } from '../../test/support/records';
import { removeFailures, revisePayload } from '../../test/support/revisions';
import { createConsoleClient, createTestServer } from '../../test/support/testServer';

const ALL_FAILED = Object.fromEntries(TEST_KEYS.map(testKey => [testKey, 'fail']));

let context, client;

async function startServer() {
  context = await createTestServer();
  client = createConsoleClient(context.server);
  await client.postForm('/sign-in', context.shop.credentials);
}

const readPage = async url => (await client.getPage(url)).body;
const readDisposition = async url =>
  (await client.getPage(`${url}/json`)).headers['content-disposition'];
const listRows = async (query = '') =>
  (await readPage(`/?q=${encodeURIComponent(query)}`)).match(/<li>[^]*?<\/li>/g) ?? [];
const listTickets = async query =>
  (await listRows(query)).map(row => /Ticket ([^<]+)/.exec(row)[1]);

describe('versions', () => {
  let payload;

  beforeEach(async () => {
    await startServer();
    payload = createTestPayload({ notes: [{ text: '' }] });
  });
  afterEach(() => context.closeServer());

  /** The retest arrives first. Resolves to the paths of the older and the latest version. */
  async function receiveInReverseOrder() {
    const latestUrl = await context.receiveCheckup(revisePayload(payload, ALL_FAILED));
    return { latestUrl, olderUrl: await context.receiveCheckup(payload) };
  }

  it('lists only the one that the customer changed last, whatever the order of arrival', async () => {
    await receiveInReverseOrder();

    expect(await listRows()).toEqual([expect.stringContaining('aria-label="Grade F"')]);
  });

  it('says what changed from the previous one', async () => {
    const { latestUrl } = await receiveInReverseOrder();

    expect(await readPage(latestUrl)).toMatch(
      /Version 2 of 2[^]*Grade: A → F[^]*Flash: Passed → Failed/
    );
  });

  it('warns on an older one, and links to the latest', async () => {
    const { latestUrl, olderUrl } = await receiveInReverseOrder();

    expect(await readPage(olderUrl)).toContain(`href="${latestUrl}">Open the latest`);
    expect(await readPage(latestUrl)).not.toContain('older version');
  });

  it.each([
    ['with', [1, 2, 3]],
    ['without', []],
  ])('ends on Light after Light, Heavy, Light %s revisions', async (_name, revisions) => {
    const { code } = await context.addCode();

    for (const [index, condition] of ['light', 'heavy', 'light'].entries()) {
      payload.session.revision = revisions[index];
      payload.cosmeticNotes[0].condition = condition;
      await context.postJson('/sessions', { code, payload });
    }

    expect(await listRows()).toEqual([
      expect.stringContaining('Back: Heavy damage → Light damage'),
    ]);
  });

  it('lists one payload under each ticket that it was sent for, as one version', async () => {
    await context.receiveCheckup(payload, { ticket: 'T-1' });
    const url = await context.receiveCheckup(payload, { ticket: 'T-2' });

    expect(await listTickets()).toEqual(['T-2', 'T-1']);
    expect(await readPage(url)).not.toContain('Version 2');
  });

  it('shows the latest under an earlier ticket too', async () => {
    await context.receiveCheckup(payload, { ticket: 'T-1' });
    await context.receiveCheckup(revisePayload(payload, ALL_FAILED), { ticket: 'T-2' });

    expect(await listRows('T-1')).toEqual([expect.stringContaining('aria-label="Grade F"')]);
  });

  it('names the ticket and the version in a download', async () => {
    const codeOptions = { ticket: '../R "7"' };
    await context.receiveCheckup(payload, codeOptions);
    const url = await context.receiveCheckup(revisePayload(payload), codeOptions);

    expect(await readDisposition(url)).toBe(
      `attachment; filename=Probewise-${formatSessionId(payload.session.id)}-R-7-rev1-v2.json`
    );
  });

  it('names a late older version differently from an earlier download of the latest', async () => {
    const olderPayload = revisePayload(payload);
    const latestUrl = await context.receiveCheckup(revisePayload(olderPayload, ALL_FAILED));
    const latestDisposition = await readDisposition(latestUrl);

    const olderUrl = await context.receiveCheckup(olderPayload);

    expect(await readDisposition(olderUrl)).not.toBe(latestDisposition);
  });

  it.each(['Zoë', 'Заказ', '修理', 'मरम्मत'])(
    'keeps the ticket %s in a download’s name',
    async ticket => {
      const url = await context.receiveCheckup(payload, { ticket });

      expect(await readDisposition(url)).toContain(`-${encodeURIComponent(ticket)}-`);
    }
  );

  it('says before a deletion that all of them go', async () => {
    const { olderUrl } = await receiveInReverseOrder();

    expect(await readPage(`${olderUrl}/delete`)).toContain('All 2 versions will be deleted');
  });

  it('deletes all of them, and no other checkup', async () => {
    const { olderUrl } = await receiveInReverseOrder();
    await context.receiveCheckup(createTestPayload(), { ticket: 'Other' });

    await client.postForm(`${olderUrl}/delete`);

    expect(await listTickets()).toEqual(['Other']);
  });

  it('lists a payload whose failures were removed as incomplete', async () => {
    await context.receiveCheckup(removeFailures(revisePayload(payload, { flash: 'fail' })));

    expect(await listRows()).toEqual([expect.stringContaining('Incomplete: 44 of 45 tested')]);
  });

  it('says that the grade of a payload with an unknown test is not verified', async () => {
    payload.results.push({ ...payload.results[0], testKey: 'satellite_link' });

    await context.receiveCheckup(payload);

    expect(await listRows()).toEqual([expect.stringContaining('Grade not verified')]);
  });
});

describe('search among 200 checkups', () => {
  const SESSION_ID = '3f2a9c41-0000-4000-8000-000000000000';

  function createPayloadWith(sessionId, model) {
    const payload = createTestPayload();
    payload.deviceProfile.model = model;
    return JSON.parse(JSON.stringify(payload).replaceAll(payload.session.id, sessionId));
  }

  beforeAll(async () => {
    await startServer();
    await context.receiveCheckup(createPayloadWith(SESSION_ID, 'Galaxy S23'), {
      ticket: 'Zoë-2041',
    });
    for (let index = 1; index < 200; index += 1) {
      const sessionId = String(index).padStart(8, 'e') + SESSION_ID.slice(8);
      await context.receiveCheckup(createPayloadWith(sessionId, 'Pixel 8'), {
        ticket: `T-${index}`,
      });
    }
  });
  afterAll(() => context.closeServer());

  it.each([
    'Zoë-2041',
    ' zoe 2041 ',
    '#2041',
    'Ticket ZOË–2041',
    'ticket#zoe2041',
    'Ticket no. Zoë-2041',
    '２０４１',
    '3F2A-9C41',
    'ID 3f2a 9c41',
    '9c41',
    SESSION_ID,
    'galaxy s23',
    'S 23',
  ])('finds the oldest by %j', async query => {
    expect(await listTickets(query)).toEqual(['Zoë-2041']);
  });

  it('finds a whole ticket without those that start with it', async () => {
    expect(await listTickets('t1')).toEqual(['T-1']);
  });

  it.each(['nokia', '%', '_', '\u0000'])('says that nothing matches %j', async query => {
    expect(await readPage(`/?q=${encodeURIComponent(query)}`)).toContain('No checkup matches');
  });

  it('keeps the query on the next page', async () => {
    expect(await readPage('/?q=pixel+8')).toMatch(/href="\?before=\d+&#38;q=pixel\+8"/);
  });

  it('finds nothing for another shop', async () => {
    const otherClient = createConsoleClient(context.server);
    await otherClient.postForm('/sign-in', (await context.addShop('Other Shop')).credentials);

    expect((await otherClient.getPage('/?q=2041')).body).toContain('No checkup matches');
  });
});
