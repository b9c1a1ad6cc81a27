import fastify from 'fastify';

import { createShopGateway } from '@/services/shop/createShopGateway';

let server;

afterEach(() => server.close());

async function startGateway(handleRequest) {
  server = fastify({ forceCloseConnections: true }).post('/*', handleRequest);
  return createShopGateway(await server.listen({ host: '127.0.0.1', port: 0 }));
}

it.each([
  [200, { status: 'invalid' }, 'invalid'],
  [200, { status: 'sent', submissionId: '7', shopName: 'Shop' }, 'sent'],
  [200, { status: 'sent' }, 'retryable'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'retryable'],
  [503, { status: 'invalid' }, 'retryable'],
  [408, {}, 'retryable'],
  [400, {}, 'rejected'],
  [413, {}, 'rejected'],
])('reads status %i with body %j as %s', async (statusCode, body, expectedStatus) => {
  const gateway = await startGateway((_request, reply) => reply.code(statusCode).send(body));

  expect((await gateway.sendSession('ABC23XYZ', {})).status).toBe(expectedStatus);
});

it('passes on the Retry-After of a 429', async () => {
  const gateway = await startGateway((_request, reply) =>
    reply.code(429).header('Retry-After', 42).send()
  );

  expect(await gateway.validateCode('ABC23XYZ')).toEqual({
    status: 'retryable',
    retryAfterSec: 42,
  });
});

it.each([
  ['expired', 'expired'],
  ['used', 'used'],
  ['revoked', 'revoked'],
  ['from-a-later-release', undefined],
])('reads the code state %s as the cause %s', async (codeState, expectedCause) => {
  const gateway = await startGateway((_request, reply) =>
    reply.header('Probewise-Code-State', codeState).send({ status: 'invalid' })
  );

  expect(await gateway.validateCode('ABC23XYZ')).toEqual({
    status: 'invalid',
    cause: expectedCause,
  });
});

it('times out on a silent server after 15 s', async () => {
  const controller = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  const gateway = await startGateway(() => controller.abort());

  expect(await gateway.validateCode('ABC23XYZ')).toEqual({ status: 'retryable' });
  expect(createTimeout).toHaveBeenCalledWith(15_000);
});
