import {
  buildHtml,
  createResultTranslator,
  describeHeadline,
  formatSessionId,
  listChanges,
  summarizeChanges,
  summarizeSession,
  type Headline,
  type Markup,
} from '@probewise/core';

import type { CheckupRow, Version } from '../../database/checkups';
import type { Page } from '../../database/paging';
import { MAX_QUERY_LENGTH } from '../requests';

import {
  describeTicket,
  renderListHeading,
  renderMessage,
  renderPageLink,
  renderTime,
} from './layout';

const t = createResultTranslator();

const TONE_SYMBOLS = { good: '✓', warning: '!', bad: '✕', neutral: '–' };

function renderRing({ ring, tone, gradeText }: Headline): Markup {
  const symbol = 'grade' in ring ? ring.grade : TONE_SYMBOLS[tone];
  return buildHtml`<span class="grade ${ring.style} tone-${tone}" role="img" aria-label="${gradeText}">${symbol}</span>`;
}

function renderChangeSummary({ number, payload, previousPayload }: Version): Markup | null {
  if (previousPayload === null) return null;
  const changes = summarizeChanges(listChanges(t, previousPayload, payload));
  return buildHtml`<small class="changes"><b>Version ${number}</b> · ${changes}</small>`;
}

function renderCheckupRow({ ticket, received_at, version }: CheckupRow): Markup {
  const summary = summarizeSession(version.payload);
  const headline = describeHeadline(t, summary);
  return buildHtml`<li><a class="row" href="/checkups/${version.id}">
    ${renderRing(headline)}
    <span class="headline"><b class="tone-${headline.tone}">${headline.title}</b>
      <small>${headline.detail ?? `${headline.scope} · ${headline.coverage}`}</small>
      ${summary.isGradeUnverified === true && buildHtml`<small class="tone-warning">Grade not verified</small>`}</span>
    <span><span class="model"><bdi>${version.payload.deviceProfile.model}</bdi></span>
      <small>${t('sessionId', { id: formatSessionId(summary.id) })}</small></span>
    <span><b>${describeTicket(ticket)}</b><small>${renderTime(received_at)}</small></span>
    ${renderChangeSummary(version)}
  </a></li>`;
}

function renderSearchForm(query: string): Markup {
  return buildHtml`<form class="search" role="search" action="/">
    <input type="search" name="q" value="${query}" maxlength="${MAX_QUERY_LENGTH}" autocomplete="off"
      aria-label="Search by ticket, ID or model" placeholder="Ticket, ID or model">
    <button class="button secondary">Search</button>
  </form>`;
}

function renderEmptyList(query: string): Markup {
  if (query === '') {
    return renderMessage(
      'No checkups yet',
      'Give a customer a code. Their checkup appears here once they send it.',
      null
    );
  }
  return renderMessage(
    'No checkup matches',
    `No ticket, ID or model contains “${query}”. Check the spelling, or search for a part of it.`,
    buildHtml`<a class="button secondary" href="/">Show all checkups</a>`
  );
}

export function renderCheckupList({ rows, nextCursor }: Page<CheckupRow>, query: string): Markup {
  const hasRows = rows.length > 0;
  return buildHtml`${renderListHeading('Checkups')}
    ${(hasRows || query !== '') && renderSearchForm(query)}
    ${hasRows ? buildHtml`<ul class="card list">${rows.map(renderCheckupRow)}</ul>` : renderEmptyList(query)}
    ${renderPageLink(nextCursor, query === '' ? {} : { q: query })}`;
}
