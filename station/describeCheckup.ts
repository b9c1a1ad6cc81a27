import path from 'node:path';

import {
  describeHeadline,
  formatSessionId,
  listChanges,
  summarizeChanges,
  summarizeSession,
  type Payload,
  type ResultTranslator,
} from '@probewise/core';

import type { StoredCheckup } from './storeCheckup';

/** `model` is untrusted. Removing quotes, `|` and repeated spaces keeps it inside its own field. */
function quoteModel(model: string): string {
  return `"${model.replace(/[^\p{L}\p{N}()+,./_-]+/gu, ' ').trim()}"`;
}

function describeVersion(
  t: ResultTranslator,
  payload: Payload,
  { reportPath, latestReportPath, previousPayload }: StoredCheckup
): string[] {
  if (reportPath !== latestReportPath) {
    return [`OLDER VERSION: the latest is ${path.basename(latestReportPath)}`];
  }
  if (previousPayload === undefined) return [];
  return [`Update: ${summarizeChanges(listChanges(t, previousPayload, payload))}`];
}

/** The line that the station prints for `payload`. */
export function describeCheckup(
  t: ResultTranslator,
  payload: Payload,
  stored: StoredCheckup
): string {
  const summary = summarizeSession(payload);
  const { gradeText, coverage, text } = describeHeadline(t, summary);
  const verification = summary.isGradeUnverified === true ? ', not verified' : '';
  return [
    formatSessionId(summary.id),
    `${gradeText} (${coverage}${verification})`,
    text,
    ...describeVersion(t, payload, stored),
    `Model ${quoteModel(payload.deviceProfile.model)}`,
    stored.reportPath,
  ].join(' | ');
}
