import { buildHtml, formatSessionId, type Markup } from '@probewise/core';

import type { Page } from '../../database/paging';
import {
  getCodeState,
  MAX_VALID_DAYS,
  type CodeState,
  type PairingCode,
} from '../../database/pairingCodes';

import {
  describeTicket,
  renderListHeading,
  renderMessage,
  renderPageLink,
  renderTime,
} from './layout';

interface CodeForm {
  formId: string;
  ticket: string;
  validDays: string;
  isReusable: boolean;
}

const STATE_LABELS: Record<CodeState, string> = {
  active: 'Ready',
  used: 'Used',
  expired: 'Expired',
  revoked: 'Revoked',
};

function formatCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

function describeUse({ is_reusable, session_id }: PairingCode): string {
  if (session_id !== null) return `Received checkup ${formatSessionId(session_id)}`;
  return is_reusable ? 'For any number of checkups' : 'For one checkup';
}

function renderCodeRow(pairingCode: PairingCode): Markup {
  const { id, code, ticket, expires_at } = pairingCode;
  const state = getCodeState(pairingCode);
  return buildHtml`<li><a class="row" href="/codes/${id}">
    <span class="code ${state}">${formatCode(code)}</span>
    <span><b>${STATE_LABELS[state]}</b><small>${describeUse(pairingCode)}</small></span>
    <span><b>${describeTicket(ticket)}</b><small>Until ${renderTime(expires_at)}</small></span>
  </a></li>`;
}

export function renderCodeList({ rows, nextCursor }: Page<PairingCode>): Markup {
  const list =
    rows.length === 0
      ? renderMessage('No codes yet', 'A code lets a customer send you their checkup.', null)
      : buildHtml`<ul class="card list">${rows.map(renderCodeRow)}</ul>`;
  return buildHtml`${renderListHeading('Codes')}${list}${renderPageLink(nextCursor)}`;
}

function renderFieldError([message]: string[] = []): Markup | false {
  return message !== undefined && buildHtml`<span class="error" role="alert">${message}</span>`;
}

export function renderCodeForm(
  csrfField: Markup,
  form: CodeForm,
  errors: Partial<Record<keyof CodeForm, string[]>>
): Markup {
  return buildHtml`<form class="card form" method="post" action="/codes/new">${csrfField}
    <input type="hidden" name="formId" value="${form.formId}">
    <h1>New code</h1>
    <label>Your ticket reference (optional)
      <input name="ticket" value="${form.ticket}" autocomplete="off" autofocus>
      ${renderFieldError(errors.ticket)}</label>
    <label>Days until it expires
      <input name="validDays" value="${form.validDays}" type="number" min="1" max="${MAX_VALID_DAYS}" required>
      ${renderFieldError(errors.validDays)}</label>
    <label class="checkbox"><input name="isReusable" type="checkbox" ${form.isReusable && 'checked'}>
      Reusable for any number of checkups</label>
    <button class="button">Issue code</button>
  </form>`;
}

function renderRevocation(csrfField: Markup, { id, code }: PairingCode): Markup {
  return buildHtml`<button class="button secondary" popovertarget="revocation">Revoke</button>
    <div id="revocation" popover role="alertdialog" aria-labelledby="revocation-title">
      <form class="message" method="post" action="/codes/${id}/revoke">${csrfField}
        <h2 id="revocation-title">Revoke ${formatCode(code)}?</h2>
        <p class="muted">Nothing more can be sent with it. Checkups that have arrived stay. This can’t be undone.</p>
        <div class="actions">
          <button class="button secondary" type="button" popovertarget="revocation" autofocus>Keep it</button>
          <button class="button danger">Revoke code</button>
        </div>
      </form>
    </div>`;
}

/** `versionId` is the latest version of the checkup that the code received, unless it was deleted. */
export function renderCode(
  csrfField: Markup,
  pairingCode: PairingCode,
  versionId: string | undefined
): Markup {
  const { code, ticket, expires_at } = pairingCode;
  const state = getCodeState(pairingCode);
  const canRevoke = state === 'active' || state === 'used';
  const checkupLink =
    versionId === undefined
      ? buildHtml`<a class="button" href="/">See checkups</a>`
      : buildHtml`<a class="button" href="/checkups/${versionId}">Open its checkup</a>`;
  return buildHtml`<section class="card message">
    <h1>${describeTicket(ticket)}</h1>
    <output class="code large ${state}" aria-label="Pairing code">${formatCode(code)}</output>
    ${state === 'active' && buildHtml`<p>In Probewise, open the results, tap <b>Send to shop</b> and enter this code.</p>`}
    <p class="muted">${STATE_LABELS[state]} · ${describeUse(pairingCode)} · Until ${renderTime(expires_at)}</p>
    <div class="actions">${canRevoke && renderRevocation(csrfField, pairingCode)}${checkupLink}</div>
  </section>`;
}
