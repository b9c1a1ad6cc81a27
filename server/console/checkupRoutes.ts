import { formatSessionId } from '@probewise/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/connection';
import { deleteSubmission, findSubmission, listSubmissions } from '../database/submissions';

import { renderCheckup, renderCheckupList, renderDeletion } from './pages/checkups';
import { sendPage } from './replies';
import { getShopId, readIdParameter, readPageCursor, throwNotFound } from './requests';

export function addCheckupRoutes(server: FastifyInstance, database: Database): void {
  async function loadSubmission(request: FastifyRequest) {
    const submission = await findSubmission(database, getShopId(request), readIdParameter(request));
    return submission ?? throwNotFound();
  }

  server.get('/', async (request, reply) => {
    const page = await listSubmissions(database, getShopId(request), readPageCursor(request));
    return sendPage(reply, 'Checkups', () => renderCheckupList(page));
  });

  server.get('/checkups/:id', async (request, reply) => {
    const submission = await loadSubmission(request);
    return sendPage(reply, `Checkup ${formatSessionId(submission.payload.session.id)}`, () =>
      renderCheckup(submission)
    );
  });

  server.get('/checkups/:id/json', async (request, reply) => {
    const { payload } = await loadSubmission(request);
    const fileName = `Probewise-${formatSessionId(payload.session.id)}.json`;
    return reply
      .headers({
        'Content-Disposition': `attachment; filename="${fileName}"`,
        'Cache-Control': 'no-store',
      })
      .send(payload);
  });

  server.get('/checkups/:id/delete', async (request, reply) => {
    const submission = await loadSubmission(request);
    return sendPage(reply, 'Delete checkup', csrfField => renderDeletion(csrfField, submission));
  });

  server.post('/checkups/:id/delete', async (request, reply) => {
    await deleteSubmission(database, getShopId(request), readIdParameter(request));
    return reply.redirect('/', 303);
  });
}
