import { createTestPayload } from '../../test/support/records';
import { createConsoleClient, createTestServer } from '../../test/support/testServer';

const PROXY_ADDRESS = '127.0.0.9';

let context, code;

beforeEach(async () => {
  context = await createTestServer({ TRUST_PROXY: `${PROXY_ADDRESS}, 127.0.0.1` });
  ({ code } = await context.addCode());
});
afterEach(() => context.closeServer());

const repeatConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
const countStatus = (responses, statusCode) =>
  responses.filter(response => response.statusCode === statusCode).length;

describe('wrong codes', () => {
  const forwardFrom = (address, remoteAddress = PROXY_ADDRESS) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': address },
  });
  const validateCode = (text, options = {}) =>
    context.postJson('/codes/validate', { code: text }, options);
  const sendPayload = () => context.postJson('/sessions', { code, payload: createTestPayload() });
  const guessCodes = (getOptions = _index => ({}), count = 200) =>
    repeatConcurrently(count, index => validateCode('ZZZZZZZZ', getOptions(index)));

  it('leave a valid code working after 199 from its address', async () => {
    await guessCodes(undefined, 199);

    expect((await sendPayload()).json().status).toBe('sent');
  });

  it('block even a valid code after 200', async () => {
    await guessCodes();

    const response = await sendPayload();

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('get only 200 answers in a parallel burst', async () => {
    expect(countStatus(await guessCodes(undefined, 300), 200)).toBe(200);
  });

  it.each(['/codes/validate', '/sessions'])(
    'hide a valid code at the end of a parallel burst to %s',
    async url => {
      const payload = createTestPayload();

      const responses = await repeatConcurrently(300, index =>
        context.postJson(url, { code: index < 299 ? 'ZZZZZZZZ' : code, payload })
      );

      expect(responses.at(-1).statusCode).toBe(429);
    }
  );

  it('are the only ones that count', async () => {
    expect(countStatus(await repeatConcurrently(300, () => validateCode(code)), 200)).toBe(300);
  });

  it('leave a code unused when its client is over the limit', async () => {
    await guessCodes();

    await sendPayload();

    expect((await validateCode(code, forwardFrom('127.0.1.2'))).json().status).toBe('valid');
  });

  it('stop counting once the window has ended', async () => {
    await guessCodes();

    await context.database.updateTable('rate_limits').set({ expire: Date.now() }).execute();

    expect((await sendPayload()).json().status).toBe('sent');
  });

  it('count for each client behind a trusted proxy separately', async () => {
    await guessCodes(() => forwardFrom('127.0.1.1'));

    expect((await validateCode(code, forwardFrom('127.0.1.2'))).statusCode).toBe(200);
  });

  it('block only their own client among simultaneous ones', async () => {
    await guessCodes(() => forwardFrom('127.0.1.1'));

    const responses = await repeatConcurrently(3, index =>
      validateCode(code, forwardFrom(`127.0.1.${index}`))
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 429, 200]);
  });

  it.each([
    [
      'an untrusted peer that forwards addresses',
      index => forwardFrom(`127.0.1.${index}`, '127.0.0.2'),
    ],
    ['an IPv4 address with ports', index => forwardFrom(`127.0.1.1:${50_000 + index}`)],
    ['an IPv6 address with ports', index => forwardFrom(`[2001:db8::1]:${50_000 + index}`)],
    ['an IPv6 /64 network', index => forwardFrom(`2001:db8::${index}`)],
    ['forwarded values that are no address', index => forwardFrom(`unknown-${index}`)],
  ])('count for one client from %s', async (_name, getOptions) => {
    await guessCodes(getOptions);

    expect((await validateCode(code, getOptions(200))).statusCode).toBe(429);
  });
});

describe('wrong passwords', () => {
  let client;

  beforeEach(async () => {
    client = createConsoleClient(context.server);
    await client.getPage('/sign-in');
  });

  const guessPasswords = (count, getLogin) =>
    repeatConcurrently(count, index =>
      client.postForm('/sign-in', { login: getLogin(index), password: 'wrong' })
    );
  const signIn = headers => client.postForm('/sign-in', context.shop.credentials, headers);

  it('get only 10 answers for one login in a parallel burst', async () => {
    const responses = await guessPasswords(13, () => context.shop.credentials.login);

    expect([countStatus(responses, 401), countStatus(responses, 429)]).toEqual([10, 3]);
  });

  it('for one login leave another working at the same address', async () => {
    await guessPasswords(120, () => 'other');

    expect((await signIn()).statusCode).toBe(303);
  });

  it('leave the login working from another address', async () => {
    await guessPasswords(11, () => context.shop.credentials.login);

    expect((await signIn({ 'x-forwarded-for': '127.0.1.2' })).statusCode).toBe(303);
  });

  it('block their address after 100, across logins', async () => {
    await guessPasswords(100, index => `login-${index}`);

    expect((await signIn()).statusCode).toBe(429);
  });
});
