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
  const addCode = (options = {}) =>
    issueCode(database, shop.id, { ticket: 'T-100', validDays: 7, isReusable: false, ...options });
  const postJson = (url, body, options = {}) =>
    server.inject({ method: 'POST', url, body, ...options });

  /** Sends `payload` with a new code, and resolves to the path of its page. */
  async function receiveCheckup(payload, codeOptions = {}) {
    const { code } = await addCode(codeOptions);
    const { submissionId } = (await postJson('/sessions', { code, payload })).json();
    return `/checkups/${submissionId}`;
  }

  return {
    server,
    database,
    temporaryDatabase,
    shop,
    addShop,
    addCode,
    postJson,
    receiveCheckup,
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

  async function postForm(url, fields = {}, extraHeaders = {}) {
    const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec((await getPage('/sign-in')).body);
    const headers = { 'content-type': 'application/x-www-form-urlencoded', ...extraHeaders };
    return sendRequest({
      method: 'POST',
      url,
      headers,
      body: String(new URLSearchParams({ _csrf, ...fields })),
    });
  }
  return { cookies, getPage, postForm };
}
