import { isAdverseReason } from '@probewise/core';

import type { Evidence, FinalVerdict, Prompt, Verdict } from './verdict';

export type Answer = 'pass' | 'fail' | 'cannotTell' | 'absent' | 'skip';

/** Only a question can be passed, and it is judged only once its stimulus has played. */
export function listAnswers(prompt: Prompt, hasStimulusPlayed: boolean): Answer[] {
  if (prompt.status === 'suspect') {
    return prompt.canBeAbsent === true ? ['skip', 'fail', 'absent'] : ['skip', 'fail'];
  }
  const canJudge =
    prompt.status === 'question' && (prompt.playStimulus === undefined || hasStimulusPlayed);
  return canJudge ? ['skip', 'pass', 'fail', 'cannotTell'] : ['skip'];
}

export function getSkipReason({ reason, dependsOnUser }: Evidence): Evidence['reason'] {
  return dependsOnUser === true ? undefined : reason;
}

function filterAdverse(reason: Evidence['reason']): Evidence['reason'] {
  return isAdverseReason(reason) ? reason : undefined;
}

export function applyAnswer(prompt: Prompt, answer: Answer): FinalVerdict {
  const { reason, measured } = prompt;
  const adverseReason = filterAdverse(reason);
  const skipReason = getSkipReason(prompt);
  const verdict = { method: 'manual', measured } as const;
  switch (answer) {
    case 'pass':
      return { ...verdict, status: 'pass', reason };
    case 'fail': {
      const faultReason =
        prompt.status === 'suspect' ? (prompt.faultReason ?? reason) : adverseReason;
      return { ...verdict, status: 'fail', reason: faultReason };
    }
    case 'cannotTell':
      return { ...verdict, status: 'skipped', reason: filterAdverse(skipReason) ?? 'cannot_tell' };
    case 'absent':
      return { ...verdict, status: 'unsupported', reason: adverseReason ?? 'declared_absent' };
    case 'skip':
      return { ...verdict, status: 'skipped', reason: skipReason };
  }
}

/** The verdict of a test that is skipped while it is being measured. */
export function applySkip(provisionalVerdict: Verdict | undefined): FinalVerdict {
  if (provisionalVerdict?.status === 'pass') return provisionalVerdict;
  const reason = filterAdverse(getSkipReason(provisionalVerdict ?? {}));
  return { status: 'skipped', measured: provisionalVerdict?.measured, reason };
}
