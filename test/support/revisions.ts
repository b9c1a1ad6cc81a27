import { computeGrade } from '@probewise/core';

function replaceResults(payload, results) {
  const { score, grade } = computeGrade(results);
  return { ...payload, session: { ...payload.session, score, grade }, results };
}

/** The payload's next revision, with the `outcomes` of a retest by test key. */
export function revisePayload(payload, outcomes = {}) {
  const session = { ...payload.session, revision: (payload.session.revision ?? 0) + 1 };
  return replaceResults(
    { ...payload, session },
    payload.results.map(result => ({
      ...result,
      outcome: outcomes[result.testKey] ?? result.outcome,
    }))
  );
}

/** The payload without its failed results, and graded again. */
export function removeFailures(payload) {
  return replaceResults(
    payload,
    payload.results.filter(({ outcome }) => outcome !== 'fail')
  );
}
