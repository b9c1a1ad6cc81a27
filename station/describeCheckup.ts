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

import { getRevision, type StoredCheckup } from './storeCheckup';

/** The model is the sender's text. Without quotes, bars or padding it cannot pass for another field. */
function quoteModel(model: string): string {
  return `"${model.replace(/[^\p{L}\p{N}()+,./_-]+/gu, ' ').trim()}"`;
}

function describeVersion(
  t: ResultTranslator,
  payload: Payload,
  { otherVersion }: StoredCheckup
): string[] {
  if (otherVersion === null) return [];
  return getRevision(otherVersion.payload) > getRevision(payload)
    ? [`OLDER VERSION: the latest is ${path.basename(otherVersion.reportPath)}`]
    : [`Update: ${summarizeChanges(listChanges(t, otherVersion.payload, payload))}`];
}

/** The line that the clerk reads. */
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
