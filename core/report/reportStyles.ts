/** Light, for paper. Every rule is scoped to `.report`, so that a page can embed the report. */
export const REPORT_STYLES = `
@page { margin: 14mm; }
.report {
  --ink: #171a33; --muted: #555b75; --line: #dcdfeb; --brand: #2b216c;
  --pass: #0a7350; --skipped: #835c00; --fail: #b3261e;
  --mint: #4fe8b2; --gold: #ffd147; --coral: #ffb3ad;
  max-width: 780px; margin: 0 auto; color: var(--ink); background: #fff;
  font: 13px/1.35 -apple-system, Roboto, Arial, sans-serif;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.report h1, .report h2, .report h3, .report p { margin: 0; }
.report h1 { font-size: 2em; line-height: 1.2; }
.report h2 {
  display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1em;
  margin: 0.8em 0 0.25em; color: var(--brand); font-size: 1.2em; break-after: avoid;
}
.report h2 small { color: var(--muted); font-size: 0.72em; font-weight: 400; }
.report h2 small b { margin-left: 0.6em; }
.report h3, .report .overline { color: var(--muted); font-size: 0.82em; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
.report .device { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 4px 18px; }
.report .dates { text-align: end; }
.report .verdict {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 8px 18px; margin-top: 8px; padding: 8px 18px;
  border-radius: 14px; color: #fff; background: linear-gradient(120deg, #2b216c, #1f3a63 55%, #0e4d3f);
}
.report .headline { flex: 1 1 160px; }
.report .title { margin-bottom: 3px; font-size: 1.65em; font-weight: 700; line-height: 1.2; }
.report .tone-good { color: var(--mint); }
.report .tone-warning { color: var(--gold); }
.report .tone-bad { color: var(--coral); }
.report .tone-neutral { color: #dde1ee; }
.report .ring { width: 88px; height: 88px; }
.report .ring circle { fill: none; stroke: currentColor; stroke-width: 8; }
.report .ring .track { stroke: #ffffff29; }
.report .ring text { fill: #fff; font-size: 42px; font-weight: 700; text-anchor: middle; }
.report .diagram { width: auto; height: 10em; }
.report .diagram rect { fill: #ffffff1f; stroke: #ffffff8c; }
.report .diagram .shape-front, .report .diagram .shape-lens { fill: #10142f; }
.report .pin { --pin: var(--gold); font-weight: 700; }
.report .pin-failed { --pin: var(--coral); }
.report .pin circle { fill: var(--pin); }
.report .pin text { fill: var(--ink); font-size: 11px; text-anchor: middle; }
.report span.pin { float: left; width: 1.6em; margin-left: -2.2em; border-radius: 1em; background: var(--pin); font-size: 0.84em; line-height: 1.6; text-align: center; white-space: nowrap; }
.report .notice { margin-top: 6px; padding: 5px 10px; border-radius: 8px; background: #fff5d6; }
.report .warning { margin-bottom: 8px; padding: 6px 10px; border: 2px solid; border-radius: 8px; color: var(--fail); font-weight: 700; }
.report table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 1em; }
.report tr, .report .closing, .report .tick { break-inside: avoid; }
.report th, .report td { padding: 0.2em 10px 0.2em 0; border-top: 1px solid var(--line); text-align: start; vertical-align: top; }
.report th { box-sizing: border-box; width: 33%; font-weight: 600; }
.report th.numbered { padding-left: 1.85em; }
.report .ticks { columns: 11em 4; column-gap: 10px; padding-top: 3px; border-top: 1px solid var(--line); font-size: 0.92em; }
.report .ticks h3 { padding-top: 0.3em; break-after: avoid; }
.report .tick { display: flex; }
.report .tick b { flex: 0 0 1.3em; }
.report .tick-fail, .report .tick-unconfirmed { font-weight: 700; }
.report .pass { color: var(--pass); }
.report .fail { color: var(--fail); }
.report .skipped, .report .pending, .report .unconfirmed { color: var(--skipped); }
.report .unsupported, .report .tick-unsupported, .report .detail, .report .rules { color: var(--muted); font-weight: 400; }
.report .rules { margin-top: 0.9em; font-size: 0.82em; }
.report .rules b { white-space: nowrap; }
.report .note { overflow: hidden; white-space: pre-wrap; unicode-bidi: plaintext; }
.report .appendix { margin-top: 2em; break-before: page; }
.report .appendix table { font-size: 0.92em; }
.report .appendix th { width: 25%; }
.report .appendix th + td { width: 33%; }
.report .appendix th, .report .appendix td { padding-block: 0.45em; }
@media print {
  .report .density-low { font-size: 13px; }
  .report .density-medium { font-size: 11px; }
  .report .density-high { font-size: 10px; line-height: 1.25; }
  .report .appendix { margin-top: 0; font-size: 11px; }
}
@media screen and (max-width: 560px) {
  .report .dates { text-align: start; }
  .report th { width: 40%; }
  .report .appendix th, .report .appendix th ~ td { display: block; width: auto; }
  .report .appendix td { padding-top: 0; border: 0; }
}
`;
