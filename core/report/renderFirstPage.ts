import { format } from 'date-fns/format';

import { listFindings, type Finding } from '../model/findings';
import { getLastChangeTime, type CosmeticNote, type SessionRecord } from '../model/session';
import { groupByCategory, type FindingKind } from '../model/sessionScope';
import {
  formatSessionId,
  isFullCheckup,
  summarizeSession,
  type SessionSummary,
} from '../model/sessionSummary';
import { estimateAdvertisedGb, formatCapacity } from '../model/storageCapacity';
import { describeFaceUnlock, describeFinding } from '../text/describeFindings';
import { describeHeadline } from '../text/describeHeadline';
import { getTestName } from '../text/describeResult';
import {
  describeGradeNotice,
  describeGradeRules,
  describeResultKinds,
} from '../text/describeSession';
import type { ResultTranslator } from '../text/translate';

import { buildHtml, type Markup } from './html';
import { renderDiagram, renderRing } from './renderDrawings';
import { getResultStatus, STATUS_SYMBOLS } from './resultStatus';

/** Two printed lines, so that four notes fit on page one. */
const MAX_EXCERPT_LENGTH = 140;

const LEGEND_STATUSES = ['pass', 'fail', 'unconfirmed', 'skipped', 'unsupported'] as const;

/** `text` on one line, cut to `MAX_EXCERPT_LENGTH`. */
export function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s*\n\s*/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

/** The class that sets the printed text size for `lineCount` lines of findings and notes. */
function getDensity(lineCount: number): string {
  if (lineCount <= 5) return 'density-low';
  return lineCount <= 12 ? 'density-medium' : 'density-high';
}

function renderTime(timestamp: string): Markup {
  return buildHtml`<time datetime="${timestamp}">${format(timestamp, 'd MMMM yyyy, HH:mm O')}</time>`;
}

function renderDevice(t: ResultTranslator, record: SessionRecord): Markup {
  const { model, osVersion, totalStorageBytes } = record.deviceProfile;
  const capacity =
    totalStorageBytes > 0 && ` · ${formatCapacity(estimateAdvertisedGb(totalStorageBytes))}`;
  return buildHtml`<div class="device">
    <div>
      <p class="overline">${t('report.title')}</p>
      <h1>${model}</h1>
      <p>${osVersion}${capacity}</p>
    </div>
    <div class="dates">
      <p><b>${t('sessionId', { id: formatSessionId(record.session.id) })}</b></p>
      <p>${t('report.started')} ${renderTime(record.session.createdAt)}</p>
      <p>${t('report.changed')} ${renderTime(getLastChangeTime(record))}</p>
    </div>
  </div>`;
}

function renderVerdict(
  t: ResultTranslator,
  record: SessionRecord,
  summary: SessionSummary,
  findings: Finding[]
): Markup {
  const headline = describeHeadline(t, summary);
  return buildHtml`<div class="verdict">
    ${renderRing(headline, summary.score ?? 0)}
    <div class="headline">
      <p class="title">${headline.title}</p>
      <p class="tone-${headline.tone}"><b>${headline.detail}</b></p>
      <p>${[headline.gradeText, headline.scoreText, headline.coverage].filter(text => text !== null).join(' · ')}</p>
      <p>${describeResultKinds(t, record)}</p>
    </div>
    ${renderDiagram(record.deviceProfile, findings)}
  </div>`;
}

function renderSection(title: string, rows: Markup[]): Markup | false {
  return rows.length > 0 && buildHtml`<h2>${title}</h2><table>${rows}</table>`;
}

function renderFinding(t: ResultTranslator, record: SessionRecord, finding: Finding): Markup {
  const { title, description } = describeFinding(t, finding, record.deviceProfile);
  return buildHtml`<tr>
    <th class="numbered"><span class="pin pin-${finding.kind}">${finding.number}</span>${title}</th>
    <td>${description}</td>
  </tr>`;
}

export function renderNote(t: ResultTranslator, { area, condition, text }: CosmeticNote): Markup {
  return buildHtml`<tr>
    <th>${t(`cosmetic.areas.${area}`)} · ${t(`cosmetic.damage.${condition}`)}</th>
    <td><p class="note">${text}</p></td>
  </tr>`;
}

function renderTestList(t: ResultTranslator, record: SessionRecord): Markup {
  const groups = groupByCategory(record).map(({ category, results }) => {
    const ticks = results.map(result => {
      const status = getResultStatus(result);
      const name = getTestName(t, result.testKey, record.deviceProfile);
      return buildHtml`<p class="tick tick-${status}"><b class="${status}">${STATUS_SYMBOLS[status]}</b>${name}</p>`;
    });
    return buildHtml`<h3>${t(`categories.${category}`)}</h3>${ticks}`;
  });
  const legend = LEGEND_STATUSES.map(
    status =>
      buildHtml` <b class="${status}">${STATUS_SYMBOLS[status]}</b> ${t(`report.legend.${status}`)}`
  );
  return buildHtml`<h2>${t('allTests')} <small>${legend}</small></h2><div class="ticks">${groups}</div>`;
}

/** The closing block repeats the ID, because many findings push that block onto a second page. */
export function renderFirstPage(t: ResultTranslator, record: SessionRecord): Markup {
  const summary = summarizeSession(record);
  const findings = listFindings(record);
  const notices = [describeGradeNotice(t, record), describeFaceUnlock(t, record)].map(
    notice => notice !== null && buildHtml`<p class="notice">${notice}</p>`
  );
  const renderRows = (kind: FindingKind) =>
    findings
      .filter(finding => finding.kind === kind)
      .map(finding => renderFinding(t, record, finding));
  const outOfScopeRows = isFullCheckup(summary)
    ? []
    : [
        buildHtml`<tr><th>${t('outOfScope.title')}</th><td>${t('outOfScope.description')}</td></tr>`,
      ];
  const noteRows = record.cosmeticNotes.map(note =>
    renderNote(t, { ...note, text: createExcerpt(note.text) })
  );
  const emptyNoteRow = buildHtml`<tr><td class="detail">${t('report.noNotes')}</td></tr>`;
  const density = getDensity(findings.length + 2 * noteRows.length);

  return buildHtml`<section class="${density}">
    ${renderDevice(t, record)}
    ${renderVerdict(t, record, summary, findings)}
    ${notices}
    ${renderSection(t('findings.failed'), renderRows('failed'))}
    ${renderSection(t('findings.unconfirmed'), renderRows('unconfirmed'))}
    ${renderSection(t('findings.untested'), [...renderRows('untested'), ...outOfScopeRows])}
    ${renderSection(t('cosmetic.title'), noteRows.length > 0 ? noteRows : [emptyNoteRow])}
    <div class="closing">
      ${renderTestList(t, record)}
      <p class="rules">${describeGradeRules(t).join(' ')} ${t('report.notReadable')}
        <b>${t('sessionId', { id: formatSessionId(record.session.id) })}</b></p>
    </div>
  </section>`;
}
