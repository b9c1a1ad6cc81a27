import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { createShopGateway } from '@/services/shop/createShopGateway';

import { startServerProcess } from '../../dev/shop/serverProcess';
import { createTestPayload } from '../../test/support/records';
import { createTestServer } from '../../test/support/testServer';
import { createConsoleSession } from '../database/shops';

let context, processes;

beforeEach(async () => {
  context = await createTestServer();
  processes = [];
});
afterEach(async () => {
  await Promise.all(processes.map(({ stopProcess }) => stopProcess()));
  await context.closeServer();
});

async function startServer() {
  const serverProcess = await startServerProcess(
    'server/commands/serve.ts',
    context.temporaryDatabase.url
  );
  processes.push(serverProcess);
  return { ...serverProcess, gateway: createShopGateway(serverProcess.origin) };
}

async function runShopCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: context.temporaryDatabase.url };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', 'server/commands/shop.ts', ...commandArguments],
    { env }
  );
  return /Password: (.+)/.exec(stdout)[1];
}

it('stores 20 concurrent identical sends to two processes once', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const { code } = await context.addCode();
  const payload = createTestPayload();

  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, index) => servers[index % 2].gateway.sendSession(code, payload))
  );

  expect(replies).toEqual(Array(20).fill({ ...replies[0], status: 'sent' }));
  expect(await context.countSubmissions()).toBe(1);
});

it('stores one session when a reply is lost and the request is retried', async () => {
  const dropReply = jest.fn().mockImplementationOnce(request => request.socket.destroy());
  context.server.addHook('onSend', async request => void dropReply(request));
  const gateway = createShopGateway(await context.server.listen({ host: '127.0.0.1', port: 0 }));
  const { code } = await context.addCode();
  const payload = createTestPayload();

  const replies = [
    await gateway.sendSession(code, payload),
    await gateway.sendSession(code, payload),
  ];

  expect(replies.map(({ status }) => status)).toEqual(['retryable', 'sent']);
  expect(await context.countSubmissions()).toBe(1);
});

it('shares the count of wrong codes between processes', async () => {
  const servers = await Promise.all([startServer(), startServer()]);

  for (let index = 0; index < 200; index += 1)
    await servers[index % 2].gateway.validateCode('ZZZZZZZZ');

  expect(await servers[0].gateway.validateCode('ZZZZZZZZ')).toEqual({
    status: 'retryable',
    retryAfterSec: expect.any(Number),
  });
});

it('logs JSON lines without codes or notes', async () => {
  const { gateway, logLines, stopProcess } = await startServer();
  const { code } = await context.addCode();

  await gateway.sendSession(code, createTestPayload({ notes: [{ text: 'Private remark' }] }));
  await gateway.validateCode(code);
  await stopProcess();

  expect(logLines.map(line => JSON.parse(line).msg)).toContain('code refused');
  expect(logLines.join()).not.toMatch(new RegExp(`${code}|Private remark`));
});

it('finishes a pending keep-alive request after SIGTERM and exits with 0', async () => {
  const { origin, logLines, stopProcess } = await startServer();
  const pendingRequest = request(`${origin}/codes/validate`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const exitCode = stopProcess();
  while (!logLines.join().includes('shutting down')) await setTimeout(10);
  const [response] = await once(pendingRequest.end('{"code":"ZZZZZZZZ"}'), 'response');

  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});

it('creates a shop whose printed password signs in', async () => {
  const password = await runShopCommand('create', 'north', 'North', 'Street');

  expect(await createConsoleSession(context.database, 'north', password)).not.toBeNull();
});

it('replaces the password on a reset', async () => {
  const { login, password } = context.shop.credentials;

  const newPassword = await runShopCommand('reset-password', login);

  expect(await createConsoleSession(context.database, login, password)).toBeNull();
  expect(await createConsoleSession(context.database, login, newPassword)).not.toBeNull();
});
