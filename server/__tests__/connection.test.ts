import { once } from 'node:events';
import net from 'node:net';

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
])(
  'answers 503 when a database connection %s, and the retry succeeds',
  async (_name, breakSocket) => {
    sockets.forEach(breakSocket);

    const responses = [await server.inject('/'), await server.inject('/')];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 303]);
  }
);
