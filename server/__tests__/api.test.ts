import { runAdminQuery } from '../../dev/shop/databases';
import { createTestPayload } from '../../test/support/records';
import { createTestServer } from '../../test/support/testServer';
import { revokeCode } from '../database/pairingCodes';

const PROXY_ADDRESS = '127.0.0.9';

let context, pairingCode;

beforeEach(async () => {
  context = await createTestServer({ TRUST_PROXY: PROXY_ADDRESS });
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

describe('rate limit', () => {
  const forwardFrom = (address, remoteAddress = PROXY_ADDRESS) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': address },
  });

  async function guessCodes(getOptions = _index => ({})) {
    for (let index = 0; index < 20; index += 1) await validateCode('ZZZZZZZZ', getOptions(index));
  }

  it('refuses even a valid code after 20 wrong ones', async () => {
    await guessCodes();

    const response = await sendPayload(createTestPayload());

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('leaves a code unused when its client is over the limit', async () => {
    await guessCodes();

    await sendPayload(createTestPayload());

    expect((await validateCode(pairingCode.code, forwardFrom('127.0.1.2'))).json().status).toBe(
      'valid'
    );
  });

  it('accepts a session once the window has ended', async () => {
    await guessCodes();

    await context.database.updateTable('rate_limits').set({ expire: Date.now() }).execute();

    expect((await sendPayload(createTestPayload())).json().status).toBe('sent');
  });

  it('counts each client behind the trusted proxy separately', async () => {
    await guessCodes(() => forwardFrom('127.0.1.1'));

    expect((await validateCode(pairingCode.code, forwardFrom('127.0.1.2'))).statusCode).toBe(200);
  });

  it('ignores a forwarded address from any other peer', async () => {
    await guessCodes(index => forwardFrom(`127.0.1.${index}`, '127.0.0.1'));

    expect((await validateCode(pairingCode.code)).statusCode).toBe(429);
  });

  it.each(['127.0.1.1', '[2001:db8::1]'])(
    'ignores the port that a proxy adds to %s',
    async host => {
      await guessCodes(index => forwardFrom(`${host}:${50_000 + index}`));

      expect((await validateCode(pairingCode.code, forwardFrom(`${host}:60000`))).statusCode).toBe(
        429
      );
    }
  );

  it('counts an IPv6 /64 network as one client', async () => {
    await guessCodes(index => forwardFrom(`2001:db8::${index}`));

    expect((await validateCode(pairingCode.code, forwardFrom('2001:db8::99'))).statusCode).toBe(
      429
    );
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
