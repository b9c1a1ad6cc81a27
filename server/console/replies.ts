import { buildHtml } from '@probewise/core';
import type { FastifyReply } from 'fastify';

import type { HttpError } from '../httpErrors';

import { renderLayout, renderMessage, type PageRenderer } from './pages/layout';
import { getCookieOptions } from './requests';

export function sendPage(
  reply: FastifyReply,
  title: string,
  renderContent: PageRenderer
): FastifyReply {
  const csrfToken = reply.generateCsrf(getCookieOptions(reply.request));
  const csrfField = buildHtml`<input type="hidden" name="_csrf" value="${csrfToken}">`;
  const { shop, url } = reply.request;
  const page = renderLayout({
    title,
    url,
    shopName: shop?.name,
    csrfField,
    content: renderContent(csrfField),
  });
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(page.source);
}

export function sendErrorPage(
  reply: FastifyReply,
  { statusCode, message }: HttpError
): FastifyReply {
  const title = statusCode === 404 ? 'Not found' : 'That didn’t work';
  const text =
    statusCode === 403 ? 'The form has expired. Open the page again and repeat it.' : message;
  return sendPage(reply, title, () =>
    renderMessage(title, text, buildHtml`<a class="button" href="/">Back to checkups</a>`)
  );
}
