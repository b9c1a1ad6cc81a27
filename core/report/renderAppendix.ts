import { getResultKind, isDeclaredAbsent } from '../model/resultKind';
import type { DeviceProfile, SessionRecord } from '../model/session';
import { groupByCategory, type ScopedResult } from '../model/sessionScope';
import { formatSessionId } from '../model/sessionSummary';
import {
  describeOutcome,
  describeImplication,
  getTestName,
  listMeasurements,
  summarizeResult,
} from '../text/describeResult';
import type { ResultTranslator } from '../text/translate';

import { buildHtml, type Markup } from './html';
import { createExcerpt, renderNote } from './renderFirstPage';
import { getResultStatus, STATUS_SYMBOLS } from './resultStatus';

/**
 * iOS prints no running header, so the appendix is cut into pages here and each gets the ID. The
 * counts fit the smallest printed area: 665 × 890 CSS pixels, US Letter on iOS.
 */
const LINES_PER_PAGE = 64;
const CHARACTERS_PER_LINE = 44;

interface AppendixRow {
  markup: Markup;
  lineCount: number;
}

function countLines(paragraphs: readonly (string | null | undefined)[]): number {
  return paragraphs.reduce(
    (sum, text) => sum + Math.ceil((text ?? '').length / CHARACTERS_PER_LINE),
    0
  );
}

function renderResult(
  t: ResultTranslator,
  result: ScopedResult,
  device: DeviceProfile
): AppendixRow {
  const status = getResultStatus(result);
  const kind = getResultKind(result);
  const summary = summarizeResult(t, result);
  const implication = describeImplication(t, result);
  const remark =
    implication !== null && status === 'fail' ? t('report.affects', { implication }) : implication;
  const measurements = listMeasurements(t, result).map(({ label, value, limit }) => ({
    label,
    value,
    limit: limit === null ? '' : t('report.limit', { limit }),
  }));
  const markup = buildHtml`<tr>
    <th>${getTestName(t, result.testKey, device)}
      <p class="${status}">${STATUS_SYMBOLS[status]} ${describeOutcome(t, result)}
        <span class="detail">${kind !== null && `· ${t(`kinds.${kind}.name`)}`}</span></p></th>
    <td>${summary}<p class="detail">${remark}</p><p class="note">${result.note}</p></td>
    <td>${measurements.map(({ label, value, limit }) => buildHtml`<p>${label}: <b>${value}</b> <span class="detail">${limit}</span></p>`)}</td>
  </tr>`;
  const textLineCount = Math.max(
    2,
    countLines([summary, remark, result.note]),
    countLines(measurements.map(({ label, value, limit }) => `${label}: ${value} ${limit}`))
  );
  // The padding of a row is about one line high.
  return { markup, lineCount: textLineCount + 1 };
}

function paginateRows(rows: readonly AppendixRow[]): Markup[][] {
  const pages: Markup[][] = [];
  let freeLineCount = 0;
  for (const { markup, lineCount } of rows) {
    if (lineCount > freeLineCount) {
      pages.push([]);
      freeLineCount = LINES_PER_PAGE;
    }
    pages.at(-1)?.push(markup);
    freeLineCount -= lineCount;
  }
  return pages;
}

function wasAttempted(result: ScopedResult): boolean {
  return result.outcome === 'unsupported' ? isDeclaredAbsent(result) : result.outcome !== 'pending';
}

/** Every measurement, then the cosmetic notes if page one had to shorten any. */
export function renderAppendix(t: ResultTranslator, record: SessionRecord): Markup[] {
  const { session, cosmeticNotes, deviceProfile } = record;
  const sessionId = t('sessionId', { id: formatSessionId(session.id) });
  const renderPage = (title: string, rows: Markup[]) => buildHtml`<section class="appendix">
    <h2>${title} <small>${deviceProfile.model} · ${sessionId}</small></h2><table>${rows}</table>
  </section>`;

  const resultRows = groupByCategory(record)
    .flatMap(({ results }) => results.filter(wasAttempted))
    .map(result => renderResult(t, result, deviceProfile));
  const pages = paginateRows(resultRows).map(rows => renderPage(t('report.measurements'), rows));
  if (cosmeticNotes.every(({ text }) => createExcerpt(text) === text)) return pages;
  const noteRows = cosmeticNotes.map(note => renderNote(t, note));
  return [...pages, renderPage(t('report.fullNotes'), noteRows)];
}
