import { runAdminQuery } from '../../dev/shop/databases';
import { createTestPayload } from '../../test/support/records';
import { revisePayload } from '../../test/support/revisions';
import { createTestServer } from '../../test/support/testServer';
import { revokeCode } from '../database/pairingCodes';

let context, pairingCode;

beforeEach(async () => {
  context = await createTestServer();
  pairingCode = await context.addCode();
});
afterEach(() => context.closeServer());

const validateCode = (code, options = {}) => context.postJson('/codes/validate', { code }, options);
const sendPayload = (payload, code = pairingCode.code) =>
  context.postJson('/sessions', { code, payload });
const revokeTestCode = () => revokeCode(context.database, context.shop.id, pairingCode.id);

describe('codes', () => {
  it('validates a code typed in lower case with a dash', async () => {
    const response = await validateCode(pairingCode.code.toLowerCase().replace(/..../, '$& - '));

    expect(response.json()).toEqual({ status: 'valid', shopName: 'Fixit Corner' });
  });

  it.each([
    ['unknown', () => context.database.deleteFrom('pairing_codes').execute()],
    [
      'expired',
      () =>
        context.database
          .updateTable('pairing_codes')
          .set({ expires_at: new Date(0) })
          .execute(),
    ],
    ['revoked', revokeTestCode],
    ['used', () => sendPayload(createTestPayload())],
  ])(
    'refuses a code that is %s at both endpoints, with the cause',
    async (cause, invalidateCode) => {
      await invalidateCode();

      for (const response of [
        await validateCode(pairingCode.code),
        await sendPayload(createTestPayload()),
      ]) {
        expect(response.json()).toEqual({ status: 'invalid' });
        expect(response.headers['probewise-code-state']).toBe(cause);
      }
    }
  );

  it('gives a single-use code to one of several concurrent sessions', async () => {
    await Promise.all(Array.from({ length: 8 }, () => sendPayload(createTestPayload())));

    expect(await context.countSubmissions()).toBe(1);
  });

  it('stores simultaneous sessions under the tickets of their own codes', async () => {
    const tickets = ['T-1', 'T-2', 'T-3'];
    const codes = await Promise.all(tickets.map(ticket => context.addCode({ ticket })));
    const payloads = tickets.map(() => createTestPayload());

    await Promise.all(codes.map(({ code }, index) => sendPayload(payloads[index], code)));

    const rows = await context.database
      .selectFrom('submissions')
      .select('session_id')
      .orderBy('ticket')
      .execute();
    expect(rows.map(row => row.session_id)).toEqual(payloads.map(({ session }) => session.id));
  });

  it('takes only 20 of many concurrent versions with a single-use code', async () => {
    const payload = createTestPayload();

    await Promise.all(
      Array.from({ length: 30 }, (_, revision) =>
        sendPayload({ ...payload, session: { ...payload.session, revision } })
      )
    );

    expect(await context.countSubmissions()).toBe(20);
  });

  it('answers the retry of the 20th version', async () => {
    let payload = createTestPayload();
    for (let index = 0; index < 20; index += 1) {
      payload = revisePayload(payload);
      await sendPayload(payload);
    }

    expect((await sendPayload(payload)).json().status).toBe('sent');
  });

  it('refuses another device profile under the session of a single-use code', async () => {
    const payload = createTestPayload();
    await sendPayload(payload);

    payload.deviceProfile.model = 'Pixel 8';

    expect((await sendPayload(payload)).headers['probewise-code-state']).toBe('used');
  });

  it('accepts several sessions with a reusable code', async () => {
    const { code } = await context.addCode({ isReusable: true });

    await Promise.all([
      sendPayload(createTestPayload(), code),
      sendPayload(createTestPayload(), code),
    ]);

    expect(await context.countSubmissions()).toBe(2);
  });
});

describe('idempotency', () => {
  it('answers the retry of a stored request even after its code is revoked', async () => {
    const payload = createTestPayload();
    const firstReply = (await sendPayload(payload)).json();
    await revokeTestCode();

    expect((await sendPayload(payload)).json()).toEqual({ ...firstReply, status: 'sent' });
  });

  it('ignores the order of keys', async () => {
    const payload = createTestPayload({ notes: [{ text: 'Dent' }] });
    payload.deviceProfile.capabilities = { nfc: true, gps: true };
    payload.results[4].measured = { peakHz: 1002, snrDb: 31 };
    const reversedPayload = JSON.parse(JSON.stringify(payload), (_key, value) =>
      typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(Object.entries(value).reverse())
        : value
    );

    const firstReply = (await sendPayload(payload)).json();

    expect((await sendPayload(reversedPayload)).json()).toEqual({ ...firstReply, status: 'sent' });
  });

  it('keeps the earlier submission when the same session arrives changed', async () => {
    const payload = createTestPayload({ notes: [{ text: 'Dent' }] });

    await sendPayload(payload);
    await sendPayload({ ...payload, cosmeticNotes: [] });

    expect(await context.countSubmissions()).toBe(2);
  });
});

describe('bad requests', () => {
  it('names a tampered grade', async () => {
    const payload = createTestPayload({ outcomes: { touch_grid: 'fail' } });
    payload.session.grade = 'A';

    const response = await sendPayload(payload);

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      'payload.session.grade: A does not match the results, which give C',
    ]);
  });

  it.each([
    ['malformed JSON', '{"code":', 400, /not valid JSON/],
    ['a missing field', '{"code":"ABC23XYZ"}', 400, /^payload:/],
    ['an oversized body', JSON.stringify('x'.repeat(256 * 1024)), 413, /over 262144 bytes/],
  ])('refuses %s with the cause', async (_name, body, expectedStatus, expectedMessage) => {
    const response = await context.postJson('/sessions', body, {
      headers: { 'content-type': 'application/json' },
    });

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().message).toMatch(expectedMessage);
  });
});

describe('database outage', () => {
  async function setDatabaseAvailable(isAvailable) {
    const { name } = context.temporaryDatabase;
    await runAdminQuery(`alter database ${name} allow_connections ${isAvailable}`);
    await runAdminQuery(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`
    );
  }

  it('answers 503, and the retry succeeds', async () => {
    const payload = createTestPayload();
    await setDatabaseAvailable(false);
    expect((await sendPayload(payload)).statusCode).toBe(503);

    await setDatabaseAvailable(true);

    expect((await sendPayload(payload)).json().status).toBe('sent');
  });

  it('fails the health check', async () => {
    expect((await context.server.inject('/health')).statusCode).toBe(200);

    await setDatabaseAvailable(false);

    expect((await context.server.inject('/health')).statusCode).toBe(503);
  });
});
