import { waitForAbort } from '@/utils/async';

import { createSimulator } from '../../../../dev/simulator';
import { startPlan } from '../../../../test/support/startRun';

const FIRST_KEY = 'multitouch';
const SECOND_KEY = 'button_power';
const measured = { peakTouchCount: 3 };

const BLOCKED = { status: 'blocked', reason: 'interrupted' };
const SUSPECT = { status: 'suspect', reason: 'no_signal', measured };
const QUESTION = { status: 'question' };

let simulator;
beforeEach(() => {
  simulator = createSimulator('iphone-pro');
});

async function startStep(runProcedure, testKeys = [FIRST_KEY]) {
  const step = { id: 'test', getInstruction: () => 'keepStill', runProcedure };
  const run = startPlan(simulator, [{ step, testKeys }]);
  await run.advanceTime(0);
  return run;
}

/** A procedure that reports the next of `verdicts`, for all of its tests, in each attempt. */
function reportInOrder(...verdicts) {
  return async ({ testKeys, reportVerdict }) => {
    const verdict = verdicts.shift();
    for (const testKey of testKeys) reportVerdict(testKey, verdict);
  };
}

function measureUntilAbort(provisionalVerdict) {
  return ({ signal, reportProvisionalVerdict }) => {
    reportProvisionalVerdict(FIRST_KEY, provisionalVerdict);
    return waitForAbort(signal);
  };
}

describe('results', () => {
  it('saves a result while the other tests of its step are still measured', async () => {
    const runProcedure = ({ signal, reportVerdict }) => {
      reportVerdict(FIRST_KEY, { status: 'pass' });
      return waitForAbort(signal);
    };

    const run = await startStep(runProcedure, [FIRST_KEY, SECOND_KEY]);

    expect(Object.keys(run.results)).toEqual([FIRST_KEY]);
  });

  it('saves a failure before it offers another attempt', async () => {
    const run = await startStep(reportInOrder({ status: 'fail' }, { status: 'pass' }));

    await run.sendCommand('retry');

    expect(run.savedOutcomes).toEqual(['fail', 'pass']);
  });

  it('leaves the test pending when the user exits', async () => {
    const run = await startStep(measureUntilAbort({ status: 'fail', reason: 'timeout' }));

    await run.exitRun();

    expect(run.results).toEqual({});
  });
});

describe('a skip', () => {
  it('keeps the values of a running measurement, but not a neutral reason', async () => {
    const run = await startStep(measureUntilAbort({ status: 'fail', reason: 'timeout', measured }));

    await run.sendCommand('skip');

    expect(run.results[FIRST_KEY]).toMatchObject({
      outcome: 'skipped',
      measured,
      reason: undefined,
    });
  });

  it('keeps the adverse reason of a running measurement', async () => {
    const run = await startStep(measureUntilAbort(SUSPECT));

    await run.sendCommand('skip');

    expect(run.results[FIRST_KEY].reason).toBe('no_signal');
  });

  it('keeps the adverse readings of an earlier attempt', async () => {
    const run = await startStep(reportInOrder(SUSPECT, BLOCKED));

    await run.sendCommand('retry');
    await run.sendCommand('skip');

    expect(run.results[FIRST_KEY]).toMatchObject({ reason: 'no_signal', measured });
  });
});

describe('prompts', () => {
  it.each([
    [BLOCKED, 'pass'],
    [BLOCKED, 'fail'],
    [SUSPECT, 'pass'],
    [SUSPECT, 'absent'],
  ])('%j does not accept the answer %s', async (prompt, answer) => {
    const run = await startStep(reportInOrder(prompt));

    await run.sendCommand(answer);

    expect(run.results).toEqual({});
  });

  it.each([
    [BLOCKED, 'skip', { outcome: 'skipped', reason: 'interrupted' }],
    [SUSPECT, 'fail', { outcome: 'fail', reason: 'no_signal', measured }],
    [QUESTION, 'pass', { outcome: 'pass' }],
    [QUESTION, 'cannotTell', { outcome: 'skipped', reason: 'cannot_tell' }],
    [{ ...QUESTION, reason: 'no_key_event' }, 'pass', { outcome: 'pass', reason: 'no_key_event' }],
    [{ ...QUESTION, reason: 'no_key_event' }, 'cannotTell', { reason: 'no_key_event' }],
  ])('%j records the answer %s as %j', async (prompt, answer, expectedResult) => {
    const run = await startStep(reportInOrder(prompt));

    await run.sendCommand(answer);

    expect(run.results[FIRST_KEY]).toMatchObject({ method: 'manual', ...expectedResult });
  });

  it('asks once for all tests that are blocked for the same reason', async () => {
    const run = await startStep(reportInOrder(BLOCKED), [FIRST_KEY, SECOND_KEY]);

    await run.sendCommand('skip');

    expect(run.savedOutcomes).toEqual(['skipped', 'skipped']);
  });

  it('lets a double tap answer only one question', async () => {
    const run = await startStep(reportInOrder(QUESTION), [FIRST_KEY, SECOND_KEY]);

    run.channel.sendCommand('pass');
    await run.advanceTime(150);
    await run.sendCommand('pass');

    expect(run.savedOutcomes).toEqual(['pass']);
  });

  it('ignores a tap that arrives just after its prompt has passed by itself', async () => {
    const runProcedure = context => {
      setTimeout(() => context.reportVerdict(FIRST_KEY, { status: 'pass' }), 1000);
      return reportInOrder(QUESTION)(context);
    };
    const run = await startStep(runProcedure, [FIRST_KEY, SECOND_KEY]);

    await run.advanceTime(1200);
    await run.sendCommand('fail');

    expect(run.savedOutcomes).toEqual(['pass']);
  });

  it('never times out', async () => {
    const run = await startStep(reportInOrder(BLOCKED));

    await run.advanceTime(600_000);

    expect(run.getPrompt()).toEqual(BLOCKED);
  });
});

describe('a stimulus', () => {
  it('must have played before an answer counts', async () => {
    const playStimulus = () => new Promise(resolve => setTimeout(resolve, 500));
    const run = await startStep(reportInOrder({ ...QUESTION, playStimulus }));

    await run.sendCommand('pass');
    await run.sendCommand('fail');

    expect(run.savedOutcomes).toEqual(['fail']);
  });

  it('restarts on return from the background', async () => {
    const playStimulus = jest.fn(waitForAbort);
    const run = await startStep(reportInOrder({ ...QUESTION, playStimulus }));

    for (const isForeground of [false, true]) {
      simulator.phone.setForeground(isForeground);
      await run.advanceTime(1000);
    }

    expect(playStimulus.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
  });

  it('turns its question into an app error when it throws', async () => {
    const playStimulus = () => Promise.reject(new Error('defect'));

    const run = await startStep(reportInOrder({ ...QUESTION, playStimulus }));

    expect(run.getPrompt().reason).toBe('internal_error');
  });
});

describe('the timeout', () => {
  it('records a provisional failure', async () => {
    const run = await startStep(measureUntilAbort({ status: 'fail', reason: 'timeout' }));

    await run.advanceTime(20_000);

    expect(run.results[FIRST_KEY]).toMatchObject({ outcome: 'fail', reason: 'timeout' });
  });

  it('shows a provisional prompt while the procedure can still pass', async () => {
    const runProcedure = context => {
      setTimeout(() => context.reportVerdict(FIRST_KEY, { status: 'pass' }), 30_000);
      return measureUntilAbort(SUSPECT)(context);
    };
    const run = await startStep(runProcedure);

    await run.advanceTime(20_000);
    expect(run.getPrompt()).toEqual(SUSPECT);

    await run.advanceTime(10_000);
    expect(run.results[FIRST_KEY]).toMatchObject({
      outcome: 'pass',
      method: 'auto',
      reason: undefined,
    });
  });

  it('does not count time in the background', async () => {
    const run = await startStep(measureUntilAbort(SUSPECT));

    simulator.phone.setForeground(false);
    await run.advanceTime(60_000);

    expect(run.getState().remainingSec).toBe(20);
  });

  it('shows an app error for a procedure that never began to measure', async () => {
    const run = await startStep(() => new Promise(() => {}));

    await run.advanceTime(20_000);

    expect(run.getPrompt().reason).toBe('internal_error');
  });
});

it('reports an exception and records no verdict', async () => {
  const reportError = jest.spyOn(simulator.services.crashReporter, 'reportError');
  const run = await startStep(() => Promise.reject(new Error('defect')));

  await run.sendCommand('skip');

  expect(reportError).toHaveBeenCalledWith(new Error('defect'), 'step test');
  expect(run.results[FIRST_KEY]).toMatchObject({ outcome: 'skipped', reason: 'internal_error' });
});
