import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

import { startNpmScript } from '../../test/support/npmScript';
import { createTestPayload } from '../../test/support/records';
import { createTestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';

/** TLS with a pre-shared key needs no certificate in the repository. */
const TLS_OPTIONS = { ciphers: 'PSK-AES128-GCM-SHA256', maxVersion: 'TLSv1.2' };
const TLS_KEY = randomBytes(32);

let context, serverScript, proxy;

/** The client's TLS identity stands in for its address, because macOS has one loopback address. */
function createProxy(origin) {
  const pskCallback = (socket, identity) => {
    socket.clientAddress = identity;
    return TLS_KEY;
  };
  return https.createServer({ ...TLS_OPTIONS, pskCallback }, (request, response) => {
    const headers = {
      ...request.headers,
      'x-forwarded-for': request.socket.clientAddress,
      'x-forwarded-proto': 'https',
    };
    request.pipe(
      http.request(origin + request.url, { method: request.method, headers }, reply =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers))
      )
    );
  });
}

async function sendRequest(path, { body, headers, clientAddress = '127.0.1.1' } = {}) {
  const request = https.request({
    ...TLS_OPTIONS,
    pskCallback: () => ({ psk: TLS_KEY, identity: clientAddress }),
    checkServerIdentity: () => undefined,
    agent: false,
    host: '127.0.0.1',
    port: proxy.address().port,
    method: body === undefined ? 'GET' : 'POST',
    path,
    headers,
  });
  const [response] = await once(request.end(body), 'response');
  return {
    statusCode: response.statusCode,
    cookies: response.headers['set-cookie'],
    body: await text(response),
  };
}

const postJson = (path, fields, clientAddress) =>
  sendRequest(path, {
    body: JSON.stringify(fields),
    headers: { 'content-type': 'application/json' },
    clientAddress,
  });

beforeEach(async () => {
  context = await createTestServer();
  serverScript = startNpmScript('server', {
    DATABASE_URL: context.temporaryDatabase.url,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: '',
    LOG_LEVEL: 'info',
  });
  const findOrigin = () => /listening at (http:[^"]+)/.exec(serverScript.outputLines.join())?.[1];
  await waitUntil(findOrigin);
  proxy = createProxy(findOrigin());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
});
afterEach(async () => {
  proxy.close();
  await serverScript.stopScript();
  await context.closeServer();
});

it('marks both cookies of a sign-in as Secure', async () => {
  const page = await sendRequest('/sign-in');
  const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec(page.body);

  const reply = await sendRequest('/sign-in', {
    body: String(new URLSearchParams({ _csrf, ...context.shop.credentials })),
    headers: {
      'content-type': 'application/x-www-form-urlencoded',
      cookie: page.cookies[0].split(';')[0],
    },
  });

  expect([...page.cookies, ...reply.cookies]).toEqual([
    expect.stringMatching(/^_csrf=.*; Secure/),
    expect.stringMatching(/^probewise_session=.*; Secure/),
  ]);
});

it('limits each forwarded address by itself, with the default settings', async () => {
  const { code } = await context.addCode();
  const fields = { code, payload: createTestPayload() };
  for (let index = 0; index < 200; index += 1)
    await postJson('/codes/validate', { code: 'ZZZZZZZZ' }, '127.0.1.1');

  const replies = [
    await postJson('/sessions', fields, '127.0.1.1'),
    await postJson('/sessions', fields, '127.0.1.2'),
  ];

  expect(replies).toMatchObject([{ statusCode: 429 }, { body: expect.stringContaining('"sent"') }]);
});

it('serves a client that the proxy forwards as "unknown"', async () => {
  const { code } = await context.addCode();

  expect((await postJson('/codes/validate', { code }, 'unknown')).body).toContain('"valid"');
});

it('shuts down and exits with 0 on a SIGTERM to npm', async () => {
  expect(await serverScript.stopScript()).toBe(0);
  expect(serverScript.outputLines.join()).toContain('shutting down');
});
