import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { createTemporaryDatabase } from '../../dev/shop/databases';
import { readConfig } from '../config';
import { createServer } from '../createServer';

let temporaryDatabase, proxy, sockets, server;

/** The server reaches PostgreSQL through a proxy, whose `sockets` a test can break. */
beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const url = new URL(temporaryDatabase.url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  sockets = [];
  proxy = net.createServer(socket => {
    sockets.push(socket);
    const upstream = net.connect(target).on('error', () => {});
    socket.on('error', () => {}).on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  ({ server } = await createServer(readConfig({ DATABASE_URL: url.href, LOG_LEVEL: 'silent' })));
  await server.inject('/health');
});
afterEach(async () => {
  await server.close();
  sockets.forEach(socket => socket.destroy());
  proxy.close();
  await temporaryDatabase.dropDatabase();
});

it.each([
  ['stops answering', socket => socket.unpipe()],
  [
    'is reset',
    socket =>
      socket
        .unpipe()
        .resume()
        .once('data', () => socket.resetAndDestroy()),
  ],
  [
    'is closed',
    socket =>
      socket
        .unpipe()
        .resume()
        .once('data', () => socket.end()),
  ],
])(
  'answers 503 when a database connection %s, and the retry succeeds',
  async (_name, breakSocket) => {
    sockets.forEach(breakSocket);

    const responses = [await server.inject('/'), await server.inject('/')];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 303]);
  }
);

it('uses at most the pool’s 10 connections while a table stays locked past the timeouts', async () => {
  const lockHolder = new Client(temporaryDatabase.url);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table pairing_codes');
  // Simultaneous requests would share one query, and leave the other connections unused.
  const delaysMs = Array.from({ length: 30 }, (_, index) => index * 10);
  async function validateCodeAfter(delayMs) {
    await setTimeout(delayMs);
    return server.inject({ method: 'POST', url: '/codes/validate', body: { code: 'ABC23XYZ' } });
  }

  const responses = [];
  for (let round = 0; round < 2; round += 1)
    responses.push(...(await Promise.all(delaysMs.map(validateCodeAfter))));
  const { rowCount } = await lockHolder.query(`select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  await lockHolder.end();

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(60).fill(503));
  expect(rowCount).toBeLessThanOrEqual(10);
});
