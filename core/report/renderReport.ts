import { format } from 'date-fns/format';

import { CATEGORIES, getTestDefinition } from '../model/catalog';
import { formatScore } from '../model/grade';
import {
  isKnownResult,
  type CosmeticNote,
  type SessionRecord,
  type TestResult,
} from '../model/session';
import { formatSessionId, summarizeSession, type SessionSummary } from '../model/sessionSummary';
import { estimateAdvertisedGb } from '../model/storageCapacity';
import {
  describeOutcome,
  explainResult,
  getTestName,
  listMeasurements,
  summarizeResult,
} from '../text/describeResult';
import {
  describeCoverage,
  describeGradeNotice,
  describeGradeRules,
  describeProblemCount,
  describeScope,
  listUncheckedGroups,
} from '../text/describeSession';
import type { ResultTranslator } from '../text/translate';

import { buildHtml, Markup } from './html';
import { REPORT_STYLES } from './reportStyles';

const RING_COLORS = {
  A: '#4FE8B2',
  B: '#4FE8B2',
  C: '#FFD147',
  D: '#FFD147',
  E: '#FFB3AD',
  F: '#FFB3AD',
};
const OUTCOME_SYMBOLS = { pass: '✓', fail: '✕', skipped: '»', pending: '○', unsupported: '–' };

function renderGradeRing({ grade, score }: SessionSummary): Markup {
  const arc =
    grade != null &&
    buildHtml`<circle r="44" stroke="${RING_COLORS[grade]}" stroke-linecap="round"
    pathLength="100" stroke-dasharray="${score} 100" transform="rotate(-90)" />`;
  return buildHtml`<svg width="96" height="96" viewBox="-48 -48 96 96" fill="none" stroke-width="8">
    <circle r="44" stroke="#ffffff29" />${arc}
    <text y="15" fill="#fff" font-size="42" font-weight="700" text-anchor="middle">${grade ?? '–'}</text>
  </svg>`;
}

function renderHeader(t: ResultTranslator, record: SessionRecord): Markup {
  const { model, osVersion, totalStorageBytes } = record.deviceProfile;
  const summary = summarizeSession(record);
  const { id, createdAt, status, grade, score } = summary;
  const capacity = totalStorageBytes > 0 && ` · ${estimateAdvertisedGb(totalStorageBytes)} GB`;
  const scoreText =
    grade == null || score == null
      ? t('grade.missing')
      : `${formatScore(score)} ${t('grade.outOf')}`;
  return buildHtml`<header>
    <div class="device">
      <p class="overline">${t('report.title')}</p>
      <h1>${model}</h1>
      <p>${osVersion}${capacity}</p>
      <p>${format(createdAt, 'd MMMM yyyy, HH:mm O')}</p>
      <p>${t('sessionId', { id: formatSessionId(id) })} · ${t(`statuses.${status}`)}</p>
    </div>
    ${renderGradeRing(summary)}
    <div>
      <p class="overline">${describeScope(t, summary)}</p>
      <p class="score">${scoreText}</p>
      <p>${describeCoverage(t, summary)}</p>
      <p><b>${describeProblemCount(t, summary)}</b></p>
    </div>
  </header>`;
}

function renderSection(title: string, rows: Markup[]): Markup | false {
  return rows.length > 0 && buildHtml`<h2>${title}</h2><table>${rows}</table>`;
}

function renderProblem(t: ResultTranslator, result: TestResult): Markup {
  const affects = explainResult(t, result);
  return buildHtml`<tr>
    <th class="fail">${OUTCOME_SYMBOLS.fail} ${getTestName(t, result.testKey)}</th>
    <td>${summarizeResult(t, result)}
      ${affects !== null && buildHtml`<p class="detail">${t('report.affects')} ${affects}</p>`}</td>
  </tr>`;
}

function renderResult(t: ResultTranslator, result: TestResult): Markup {
  const { testKey, outcome, method, note } = result;
  const isAnswered = outcome === 'pass' || outcome === 'fail';
  const measurements = listMeasurements(t, result).map(({ label, value }) => `${label}: ${value}`);
  return buildHtml`<tr>
    <th>${getTestName(t, testKey)}</th>
    <td class="status ${outcome}">${OUTCOME_SYMBOLS[outcome]} ${describeOutcome(t, result)}
      <p class="detail">${isAnswered && t(`report.methods.${method}`)}</p></td>
    <td>${summarizeResult(t, result)}
      <p class="detail">${measurements.join(' · ')}</p>
      <p class="detail"><i>${outcome === 'pass' && explainResult(t, result)}</i></p>
      <p class="note">${note}</p></td>
  </tr>`;
}

function renderCosmeticNote(t: ResultTranslator, { area, condition, text }: CosmeticNote): Markup {
  return buildHtml`<tr>
    <th>${t(`cosmetic.areas.${area}`)}</th>
    <td><b>${t(`cosmetic.damage.${condition}`)}</b><p class="note">${text}</p></td>
  </tr>`;
}

/** The report as an element, for a page that includes `REPORT_STYLES`. */
export function renderReport(t: ResultTranslator, record: SessionRecord): Markup {
  const { results, cosmeticNotes } = record;
  const notice = describeGradeNotice(t, record);
  const problemRows = results
    .filter(({ outcome }) => outcome === 'fail')
    .map(result => renderProblem(t, result));
  const noteRows = cosmeticNotes.map(note => renderCosmeticNote(t, note));
  const uncheckedRows = listUncheckedGroups(t, record).map(
    ({ title, items, isCritical }) =>
      buildHtml`<tr><th class="${isCritical && 'skipped'}">${title}</th><td>${items}</td></tr>`
  );
  const categorySections = CATEGORIES.map(category =>
    renderSection(
      t(`categories.${category}`),
      results
        .filter(isKnownResult)
        .filter(({ testKey }) => getTestDefinition(testKey).category === category)
        .map(result => renderResult(t, result))
    )
  );

  return buildHtml`<article class="report">
    ${renderHeader(t, record)}
    ${notice !== null && buildHtml`<p class="notice">${notice}</p>`}
    ${renderSection(t('problems'), problemRows)}
    ${renderSection(t('notChecked.title'), uncheckedRows)}
    ${renderSection(t('cosmetic.title'), noteRows)}
    ${categorySections}
    <footer>${describeGradeRules(t).join(' ')}</footer>
  </article>`;
}

/** The report as a document that needs no other file. */
export function renderReportDocument(t: ResultTranslator, record: SessionRecord): string {
  return buildHtml`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('report.title')} ${formatSessionId(record.session.id)}</title>
<style>${new Markup(REPORT_STYLES)}</style>
${renderReport(t, record)}
</html>`.source;
}
