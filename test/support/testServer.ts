import { createTemporaryDatabase } from '../../dev/shop/databases';
import { readConfig } from '../../server/config';
import { createServer } from '../../server/createServer';
import { issueCode } from '../../server/database/pairingCodes';
import { createShop } from '../../server/database/shops';

/** A server on a database of its own, with one shop. It does not listen until a test asks it to. */
export async function createTestServer(environment = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const { server, database } = await createServer(
    readConfig({ DATABASE_URL: temporaryDatabase.url, LOG_LEVEL: 'silent', ...environment })
  );

  async function addShop(name) {
    const credentials = { login: crypto.randomUUID(), password: crypto.randomUUID() };
    return { ...(await createShop(database, { name, ...credentials })), credentials };
  }
  const shop = await addShop('Fixit Corner');

  return {
    server,
    database,
    temporaryDatabase,
    shop,
    addShop,
    addCode: (options = {}) =>
      issueCode(database, shop.id, {
        ticket: 'T-100',
        validDays: 7,
        isReusable: false,
        ...options,
      }),
    postJson: (url, body, options = {}) => server.inject({ method: 'POST', url, body, ...options }),
    countSubmissions: async () =>
      (await database.selectFrom('submissions').select('id').execute()).length,
    closeServer: async () => {
      await server.close();
      await temporaryDatabase.dropDatabase();
    },
  };
}

/** A browser without a window: it keeps cookies and sends each form with the page's CSRF token. */
export function createConsoleClient(server) {
  const cookies = {};

  async function sendRequest(options) {
    const response = await server.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) cookies[name] = value;
    return response;
  }
  const getPage = url => sendRequest({ url });

  async function postForm(url, fields = {}) {
    const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec((await getPage('/sign-in')).body);
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return sendRequest({
      method: 'POST',
      url,
      headers,
      body: String(new URLSearchParams({ _csrf, ...fields })),
    });
  }
  return { cookies, getPage, postForm };
}
