import { formatSessionId } from '@probewise/core';
import { z } from 'zod';

/** The label that the console and the app put before a ticket or an ID, which is often copied too. */
const LEADING_LABEL = /^(ticket|id)\b[\s:]+/i;

/** Labels that people type before a ticket, such as `ticket#` and `Ticket no.` */
const TYPED_TICKET_LABEL = /^(ticket)?\s*((no|nr|number)\b)?/i;

/** Keeps only letters and digits, in lower case and without accents. */
function normalizeField(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function normalizeReference(text: string): string {
  return normalizeField(text.replace(LEADING_LABEL, ''));
}

/** The value of `submissions.search_text`: ticket, short ID and model, separated by spaces. */
export function buildSearchText(ticket: string, sessionId: string, model: string): string {
  const shortId = formatSessionId(sessionId);
  return [normalizeReference(ticket), normalizeField(shortId), normalizeField(model)].join(' ');
}

/** `query` as `search_text` would hold it. It has no `like` wildcard, and is empty without a letter or digit. */
export function buildSearchTerm(query: string): string {
  const isFullSessionId = z.guid().safeParse(query).success;
  return normalizeReference(isFullSessionId ? formatSessionId(query) : query);
}

/** The tickets that `query` can name: itself first, because a label can be part of a ticket. */
export function listTicketTerms(query: string): string[] {
  const terms = [buildSearchTerm(query), buildSearchTerm(query.replace(TYPED_TICKET_LABEL, ''))];
  return [...new Set(terms)].filter(term => term !== '');
}
