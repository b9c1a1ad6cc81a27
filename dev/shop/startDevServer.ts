import fastifyCors from '@fastify/cors';
import { CODE_STATE_HEADER } from '@probewise/core';
import { addYears } from 'date-fns/addYears';

import { readConfig } from '../../server/config';
import { createServer, serveUntilSignal } from '../../server/createServer';
import type { Database } from '../../server/database/connection';
import { createShop } from '../../server/database/shops';

import { ensureDatabase } from './databases';

const DEV_SHOP = { name: 'Dev Repairs', login: 'dev', password: 'probewise-dev' };
const DEV_CODE = 'ABC23XYZ';

async function addDevShop(database: Database): Promise<void> {
  await createShop(database, DEV_SHOP);
  const shopId = database.selectFrom('shops').select('id').where('login', '=', DEV_SHOP.login);
  const validity = { expires_at: addYears(new Date(), 1), revoked_at: null };
  await database
    .insertInto('pairing_codes')
    .values({ code: DEV_CODE, shop_id: shopId, ticket: 'DEV', is_reusable: true, ...validity })
    .onConflict(conflict => conflict.column('code').doUpdateSet(validity))
    .execute();
}

/** Starts the shop server on loopback with the dev shop, and resolves to its address. */
export async function startDevServer(): Promise<string> {
  const DATABASE_URL = await ensureDatabase('probewise_dev');
  const config = readConfig({ ...process.env, DATABASE_URL, HOST: '127.0.0.1' });
  const { server, database } = await createServer(config);
  // The browser preview has another origin. Phones need no CORS.
  await server.register(fastifyCors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    exposedHeaders: ['Retry-After', CODE_STATE_HEADER],
  });
  await addDevShop(database);

  const address = await serveUntilSignal(server, config);
  console.log(
    `Shop console: ${address} (login ${DEV_SHOP.login}, password ${DEV_SHOP.password}, code ${DEV_CODE})`
  );
  return address;
}
