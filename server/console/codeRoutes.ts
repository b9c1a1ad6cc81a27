import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { findLatestVersionId } from '../database/checkups';
import type { Database } from '../database/connection';
import {
  DEFAULT_VALID_DAYS,
  findShopCode,
  issueCode,
  listCodes,
  MAX_TICKET_LENGTH,
  MAX_VALID_DAYS,
  revokeCode,
} from '../database/pairingCodes';

import { renderCode, renderCodeForm, renderCodeList } from './pages/codes';
import { sendPage } from './replies';
import {
  formTextSchema,
  getShopId,
  readIdParameter,
  readPageCursor,
  throwNotFound,
} from './requests';

const VALID_DAYS_ERROR = `Enter a whole number of days from 1 to ${MAX_VALID_DAYS}.`;

/** The form as it was typed, to show again beside an error. */
const codeFormSchema = z.object({
  formId: z.guid().default(randomUUID),
  ticket: z.string().default(''),
  validDays: z.string().default(String(DEFAULT_VALID_DAYS)),
  isReusable: z.stringbool().default(false),
});

const codeOptionsSchema = z.object({
  ticket: formTextSchema.max(MAX_TICKET_LENGTH, `Use at most ${MAX_TICKET_LENGTH} characters.`),
  validDays: z.coerce
    .number(VALID_DAYS_ERROR)
    .int(VALID_DAYS_ERROR)
    .min(1, VALID_DAYS_ERROR)
    .max(MAX_VALID_DAYS, VALID_DAYS_ERROR),
  isReusable: z.boolean(),
});

export function addCodeRoutes(server: FastifyInstance, database: Database): void {
  server.get('/codes', async (request, reply) => {
    const page = await listCodes(database, getShopId(request), readPageCursor(request));
    return sendPage(reply, 'Codes', () => renderCodeList(page));
  });

  server.get('/codes/new', (_request, reply) =>
    sendPage(reply, 'New code', csrfField =>
      renderCodeForm(csrfField, codeFormSchema.parse({}), {})
    )
  );

  server.post('/codes/new', async (request, reply) => {
    const form = codeFormSchema.parse(request.body);
    const options = codeOptionsSchema.safeParse(form);
    if (!options.success) {
      const { fieldErrors } = z.flattenError(options.error);
      return sendPage(reply.code(400), 'New code', csrfField =>
        renderCodeForm(csrfField, form, fieldErrors)
      );
    }
    const { id } = await issueCode(database, getShopId(request), options.data, form.formId);
    return reply.redirect(`/codes/${id}`, 303);
  });

  server.get('/codes/:id', async (request, reply) => {
    const shopId = getShopId(request);
    const pairingCode =
      (await findShopCode(database, shopId, readIdParameter(request))) ?? throwNotFound();
    const sessionId = pairingCode.session_id;
    const versionId =
      sessionId === null ? undefined : await findLatestVersionId(database, shopId, sessionId);
    return sendPage(reply, 'Code', csrfField => renderCode(csrfField, pairingCode, versionId));
  });

  server.post('/codes/:id/revoke', async (request, reply) => {
    const id = readIdParameter(request);
    await revokeCode(database, getShopId(request), id);
    return reply.redirect(`/codes/${id}`, 303);
  });
}
