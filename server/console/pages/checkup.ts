import {
  buildHtml,
  createResultTranslator,
  listChanges,
  renderReport,
  type Markup,
} from '@probewise/core';

import type { Checkup, Version } from '../../database/checkups';

import { describeTicket, renderMessage, renderTime } from './layout';

const t = createResultTranslator();

function describeTickets(tickets: string[]): string {
  return tickets.length > 1 ? `Tickets ${tickets.join(', ')}` : describeTicket(tickets[0] ?? '');
}

function renderOutdatedWarning({ version, versions }: Checkup): Markup | null {
  if (version.number === version.count) return null;
  return buildHtml`<div class="card toolbar outdated" role="alert">
    <p><b class="tone-warning">This is an older version</b>
      <small>The customer changed the checkup afterwards. Go by the latest version.</small></p>
    <div class="actions"><a class="button" href="/checkups/${versions.at(-1)?.id}">Open the latest</a></div>
  </div>`;
}

function renderChanges({ number, payload, previousPayload }: Version): Markup | null {
  if (previousPayload === null) return null;
  const items = listChanges(t, previousPayload, payload).map(
    change => buildHtml`<li>${change}</li>`
  );
  return buildHtml`<div><small>Changed from version ${number - 1}</small><ul>${items}</ul></div>`;
}

function renderVersions({ version, versions }: Checkup): Markup | null {
  if (version.count === 1) return null;
  const links = versions.map(
    ({ id, number }) =>
      buildHtml`<a class="button secondary" href="/checkups/${id}" aria-label="Version ${number}"
        aria-current="${String(number === version.number)}">${number}</a>`
  );
  return buildHtml`<section class="card versions">
    <div class="toolbar"><h2>Version ${version.number} of ${version.count}</h2><div class="actions">${links}</div></div>
    ${renderChanges(version)}
  </section>`;
}

export function renderCheckup(checkup: Checkup): Markup {
  const { id, payload, receivedAt } = checkup.version;
  return buildHtml`<div class="toolbar">
      <p><b>${describeTickets(checkup.tickets)}</b><small>Received ${renderTime(receivedAt)}</small></p>
      <div class="actions">
        <a class="button secondary" href="/checkups/${id}/delete">Delete</a>
        <a class="button secondary" href="/checkups/${id}/json">Download JSON</a>
        <button class="button" id="print">Print</button>
      </div>
    </div>
    ${renderOutdatedWarning(checkup)}
    ${renderVersions(checkup)}
    <div class="sheet">${renderReport(t, payload)}</div>`;
}

export function renderDeletion(csrfField: Markup, { version, tickets }: Checkup): Markup {
  const { id, count, payload } = version;
  const versionsNotice = count > 1 ? ` All ${count} versions will be deleted.` : '';
  return renderMessage(
    'Delete this checkup?',
    `${payload.deviceProfile.model} · ${describeTickets(tickets)}.${versionsNotice} This can’t be undone.`,
    buildHtml`<form class="actions" method="post" action="/checkups/${id}/delete">${csrfField}
      <a class="button secondary" href="/checkups/${id}">Keep it</a>
      <button class="button danger">Delete</button>
    </form>`
  );
}
