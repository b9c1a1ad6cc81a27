import type { SessionRecord } from '../model/session';
import { formatSessionId } from '../model/sessionSummary';
import type { ResultTranslator } from '../text/translate';

import { buildHtml, Markup } from './html';
import { renderAppendix } from './renderAppendix';
import { renderFirstPage } from './renderFirstPage';
import { REPORT_STYLES } from './reportStyles';

/** The report as an element, for a page that includes `REPORT_STYLES`. */
export function renderReport(t: ResultTranslator, record: SessionRecord): Markup {
  return buildHtml`<article class="report">${renderFirstPage(t, record)}${renderAppendix(t, record)}</article>`;
}

/** The report as a document that needs no other file. */
export function renderReportDocument(t: ResultTranslator, record: SessionRecord): string {
  const id = formatSessionId(record.session.id);
  return buildHtml`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('report.title')} ${id}</title>
<style>${new Markup(REPORT_STYLES)}
@media print { body { margin: 0; } }
@page { @bottom-right { content: "${id} · " counter(page) " / " counter(pages); font: 9px sans-serif; } }
</style>
${renderReport(t, record)}
</html>`.source;
}
