import { countAnswered, countApplicable, formatScore } from '../model/grade';
import { OUTCOMES, type Grade, type Outcome } from '../model/session';
import { isFullCheckup, type SessionSummary } from '../model/sessionSummary';

import { describeCoverage, describeScope, joinTestNames } from './describeSession';
import type { ResultTranslator } from './translate';

/** Mint, gold, coral and the secondary text colour. */
export type HeadlineTone = 'good' | 'warning' | 'bad' | 'neutral';

/** Only a `solid` or `broken` ring shows a letter, because only those grade the whole device. */
export type HeadlineRing =
  | { style: 'solid' | 'broken'; grade: Grade }
  | { style: 'outcome'; outcome: Outcome }
  | { style: 'partial' | 'empty' };

interface Verdict {
  ring: HeadlineRing;
  tone: HeadlineTone;
  /** "Loudspeaker and LiDAR failed", "Screen only", "Incomplete: 23 of 41 tested". */
  title: string;
  /** What was found, when `title` gives only the scope or the coverage. */
  detail: string | null;
}

export interface Headline extends Verdict {
  /** `title` and `detail` on one line. */
  text: string;
  /** "Full checkup", "Screen only". */
  scope: string;
  /** "40 of 41 tested". */
  coverage: string;
  /** "Grade B", "Grade A so far", "Grade A for Screen only", "No grade". */
  gradeText: string;
  /** "Score 94.5". Null unless the ring shows a letter. */
  scoreText: string | null;
}

function describeMainFinding(t: ResultTranslator, summary: SessionSummary): string | null {
  if (summary.finding === undefined) return null;
  const { kind, testKeys, count } = summary.finding;
  return t(`headline.findings.${kind}`, { tests: joinTestNames(t, testKeys, summary, count) });
}

function describeCleanResults(t: ResultTranslator, summary: SessionSummary): string {
  const { skipped, pass } = summary.counts;
  return skipped > 0 || summary.hasDeclaredAbsence === true
    ? t('headline.noProblemsIn', { count: pass })
    : t('headline.noProblems');
}

function getTone({ finding, grade, counts }: SessionSummary): HeadlineTone {
  if (finding?.kind === 'failed') return grade === 'A' || grade === 'B' ? 'warning' : 'bad';
  if (finding !== undefined || counts.pending > 0) return 'warning';
  return grade == null ? 'neutral' : 'good';
}

function getCheckupVerdict(t: ResultTranslator, summary: SessionSummary): Verdict {
  const { grade, counts } = summary;
  const tone = getTone(summary);
  const finding = describeMainFinding(t, summary);
  // The first two titles already say that tests have no result.
  const detail = summary.finding?.kind === 'untested' ? null : finding;
  if (grade == null) {
    return { ring: { style: 'empty' }, tone, title: t('grade.missing'), detail };
  }
  if (counts.pending > 0) {
    const title = t('headline.incomplete', {
      answered: countAnswered(counts),
      applicable: countApplicable(counts),
    });
    return { ring: { style: 'broken', grade }, tone, title, detail };
  }
  const title = finding ?? describeCleanResults(t, summary);
  return { ring: { style: 'solid', grade }, tone, title, detail: null };
}

function joinTitleAndDetail({ title, detail }: Verdict): string {
  return detail === null ? title : `${title} · ${detail}`;
}

function getVerdict(t: ResultTranslator, summary: SessionSummary): Verdict {
  const { onlyTestKeys, counts } = summary;
  const verdict = getCheckupVerdict(t, summary);
  if (isFullCheckup(summary)) return verdict;

  const resultCount = countApplicable(counts) + counts.unsupported;
  if (onlyTestKeys === undefined || resultCount > 1) {
    const detail = joinTitleAndDetail(verdict);
    return { ...verdict, ring: { style: 'partial' }, title: describeScope(t, summary), detail };
  }
  const outcome = OUTCOMES.find(name => counts[name] > 0) ?? 'pending';
  const title =
    describeMainFinding(t, summary) ??
    t(`headline.outcomes.${outcome}`, { test: joinTestNames(t, onlyTestKeys, summary) });
  return { ...verdict, ring: { style: 'outcome', outcome }, title, detail: null };
}

/** What the app, the report, the console and the station say first about a session. */
export function describeHeadline(t: ResultTranslator, summary: SessionSummary): Headline {
  const { grade, score } = summary;
  const verdict = getVerdict(t, summary);
  const { style } = verdict.ring;
  const scope = describeScope(t, summary);
  return {
    ...verdict,
    text: joinTitleAndDetail(verdict),
    scope,
    coverage: describeCoverage(t, summary),
    gradeText:
      grade == null || style === 'empty'
        ? t('grade.none')
        : t(`headline.grades.${style}`, { grade, scope }),
    scoreText:
      'grade' in verdict.ring && score != null
        ? t('grade.score', { score: formatScore(score) })
        : null,
  };
}
