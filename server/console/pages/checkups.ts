import {
  buildHtml,
  createResultTranslator,
  describeCoverage,
  describeProblemCount,
  describeScope,
  formatSessionId,
  renderReport,
  type Markup,
} from '@probewise/core';

import type { Page } from '../../database/paging';
import type { Submission, SubmissionRow } from '../../database/submissions';

import {
  describeTicket,
  renderListHeading,
  renderMessage,
  renderPageLink,
  renderTime,
} from './layout';

const t = createResultTranslator();

function renderCheckupRow({
  id,
  ticket,
  overview: { model, summary },
  received_at,
}: SubmissionRow): Markup {
  const { grade, counts } = summary;
  const gradeLabel = grade == null ? t('grade.missing') : t('grade.letter', { grade });
  return buildHtml`<li><a class="row" href="/checkups/${id}">
    <span class="grade grade-${grade}" role="img" aria-label="${gradeLabel}">${grade ?? '–'}</span>
    <span><b>${model}</b><small>${describeScope(t, summary)} · ${t('sessionId', { id: formatSessionId(summary.id) })}</small></span>
    <span><b class="${counts.fail > 0 && 'error'}">${describeProblemCount(t, summary)}</b><small>${describeCoverage(t, summary)}</small></span>
    <span><b>${describeTicket(ticket)}</b><small>${renderTime(received_at)}</small></span>
  </a></li>`;
}

export function renderCheckupList({ rows, nextCursor }: Page<SubmissionRow>): Markup {
  const list =
    rows.length === 0
      ? renderMessage(
          'No checkups yet',
          'Give a customer a code. Their checkup appears here once they send it.',
          null
        )
      : buildHtml`<ul class="card list">${rows.map(renderCheckupRow)}</ul>`;
  return buildHtml`${renderListHeading('Checkups')}${list}${renderPageLink(nextCursor)}`;
}

export function renderCheckup({ id, ticket, payload, received_at }: Submission): Markup {
  return buildHtml`<div class="toolbar">
      <p><b>${describeTicket(ticket)}</b><small>Received ${renderTime(received_at)}</small></p>
      <div class="actions">
        <a class="button secondary" href="/checkups/${id}/delete">Delete</a>
        <a class="button secondary" href="/checkups/${id}/json">Download JSON</a>
        <button class="button" id="print">Print</button>
      </div>
    </div>
    <div class="sheet">${renderReport(t, payload)}</div>`;
}

export function renderDeletion(csrfField: Markup, { id, ticket, payload }: Submission): Markup {
  return renderMessage(
    'Delete this checkup?',
    `${payload.deviceProfile.model} · ${describeTicket(ticket)}. This can’t be undone.`,
    buildHtml`<form class="actions" method="post" action="/checkups/${id}/delete">${csrfField}
      <a class="button secondary" href="/checkups/${id}">Keep it</a>
      <button class="button danger">Delete</button>
    </form>`
  );
}
