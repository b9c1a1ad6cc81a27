/** Light, for paper. Every rule is scoped to `.report`, so that a page can embed the report. */
export const REPORT_STYLES = `
@page { margin: 14mm; }
.report {
  --ink: #171a33; --muted: #555b75; --line: #dcdfeb;
  --pass: #0a7350; --skipped: #835c00; --fail: #b3261e;
  max-width: 780px; margin: 0 auto; color: var(--ink); background: #fff;
  font: 13px/1.4 -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.report h1, .report h2, .report p { margin: 0; }
.report h1 { font-size: 26px; line-height: 1.2; }
.report h2 { margin: 20px 0 6px; color: #2b216c; font-size: 15px; break-after: avoid; }
.report header {
  display: flex; flex-wrap: wrap; align-items: center; gap: 18px; padding: 22px 24px;
  border-radius: 16px; color: #fff; background: linear-gradient(120deg, #2b216c, #1f3a63 55%, #0e4d3f);
}
.report .device { flex: 1 1 220px; }
.report .overline { color: #4fe8b2; font-size: 11px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }
.report .score { font-size: 22px; font-weight: 700; }
.report .notice { margin-top: 12px; padding: 10px 14px; border-radius: 10px; background: #fff5d6; }
.report table { width: 100%; border-collapse: collapse; table-layout: fixed; }
.report tr { break-inside: avoid; }
.report th, .report td { padding: 6px 10px 6px 0; border-top: 1px solid var(--line); text-align: start; vertical-align: top; }
.report th { width: 25%; font-weight: 600; }
.report .status { width: 18%; font-weight: 600; }
.report .pass { color: var(--pass); }
.report .fail { color: var(--fail); }
.report .skipped, .report .pending { color: var(--skipped); }
.report .unsupported, .report .detail, .report footer { color: var(--muted); }
.report .detail, .report footer { font-size: 11px; font-weight: 400; }
.report .note { overflow: hidden; white-space: pre-wrap; unicode-bidi: plaintext; }
.report footer { margin-top: 20px; break-inside: avoid; }
@media screen and (max-width: 560px) { .report th, .report .status { width: 30%; } }
`;
