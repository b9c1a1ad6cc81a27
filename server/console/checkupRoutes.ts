import { formatSessionId } from '@probewise/core';
import { create as createDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { deleteCheckup, findCheckup, listCheckups, type Checkup } from '../database/checkups';
import type { Database } from '../database/connection';

import { renderCheckup, renderDeletion } from './pages/checkup';
import { renderCheckupList } from './pages/checkupList';
import { sendPage } from './replies';
import {
  getShopId,
  readIdParameter,
  readPageCursor,
  readSearchQuery,
  throwNotFound,
} from './requests';

const MAX_FILE_TICKET_LENGTH = 60;

/**
 * `3F2A-9C41-R-2041-rev43-v2`. It is also the page's title, which names a report that is saved as a
 * PDF. The revision keeps names distinct, because a late arrival renumbers the versions after it.
 */
function getCheckupName({ version, tickets }: Checkup): string {
  const { id, revision } = version.payload.session;
  const ticketText = tickets.join(' ').slice(0, MAX_FILE_TICKET_LENGTH);
  const ticketParts = ticketText.match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
  const revisionParts = revision === undefined ? [] : [`rev${revision}`];
  return [formatSessionId(id), ...ticketParts, ...revisionParts, `v${version.number}`].join('-');
}

export function addCheckupRoutes(server: FastifyInstance, database: Database): void {
  async function loadCheckup(request: FastifyRequest) {
    const checkup = await findCheckup(database, getShopId(request), readIdParameter(request));
    return checkup ?? throwNotFound();
  }

  server.get('/', async (request, reply) => {
    const cursor = readPageCursor(request);
    const query = readSearchQuery(request);
    const page = await listCheckups(database, getShopId(request), { cursor, query });
    return sendPage(reply, 'Checkups', () => renderCheckupList(page, query));
  });

  server.get('/checkups/:id', async (request, reply) => {
    const checkup = await loadCheckup(request);
    return sendPage(reply, `Checkup ${getCheckupName(checkup)}`, () => renderCheckup(checkup));
  });

  server.get('/checkups/:id/json', async (request, reply) => {
    const checkup = await loadCheckup(request);
    return reply
      .headers({
        'Content-Disposition': createDisposition(`Probewise-${getCheckupName(checkup)}.json`),
        'Cache-Control': 'no-store',
      })
      .send(checkup.version.payload);
  });

  server.get('/checkups/:id/delete', async (request, reply) => {
    const checkup = await loadCheckup(request);
    return sendPage(reply, 'Delete checkup', csrfField => renderDeletion(csrfField, checkup));
  });

  server.post('/checkups/:id/delete', async (request, reply) => {
    await deleteCheckup(database, getShopId(request), readIdParameter(request));
    return reply.redirect('/', 303);
  });
}
