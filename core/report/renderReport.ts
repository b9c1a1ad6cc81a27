import type { SessionRecord } from '../model/session';
import { formatSessionId } from '../model/sessionSummary';
import type { ResultTranslator } from '../text/translate';

import { buildHtml, Markup } from './html';
import { renderAppendix } from './renderAppendix';
import { renderFirstPage } from './renderFirstPage';
import { REPORT_STYLES } from './reportStyles';

interface ReportOptions {
  /** Printed above page one. */
  warning?: string;
}

/** The report as an element, for a page that includes `REPORT_STYLES`. */
export function renderReport(
  t: ResultTranslator,
  record: SessionRecord,
  { warning }: ReportOptions = {}
): Markup {
  const banner = warning !== undefined && buildHtml`<p class="warning" role="alert">${warning}</p>`;
  return buildHtml`<article class="report">${banner}${renderFirstPage(t, record)}${renderAppendix(t, record)}</article>`;
}

/** The report as a document that needs no other file. */
export function renderReportDocument(
  t: ResultTranslator,
  record: SessionRecord,
  options?: ReportOptions
): string {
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
${renderReport(t, record, options)}
</html>`.source;
}
