import { waitForAbort } from '@/utils/async';

import { createSimulator } from '../../../../dev/simulator';
import { createAutomaticStep } from '../automaticStep';
import { runCheckup } from '../runCheckup';
import { RunnerChannel } from '../RunnerChannel';

const AUTOMATIC_KEY = 'multitouch';
const PROMPTED_KEY = 'button_power';

let simulator;

beforeEach(() => {
  jest.useFakeTimers();
  simulator = createSimulator('iphone-pro');
});

function createStep(testKey, getVerdict, options = {}) {
  const runProcedure = jest.fn(async context => ({ [testKey]: await getVerdict(context) }));
  return { id: testKey, testKeys: [testKey], runProcedure, ...options };
}

function returnInOrder(...verdicts) {
  return () => verdicts.shift();
}

async function measureUntilAbort({ signal }) {
  await waitForAbort(signal);
  return { status: 'inconclusive', measured: { sampleCount: 3 } };
}

async function startRun(...steps) {
  const channel = new RunnerChannel();
  const controller = new AbortController();
  const savedResults = [];
  const completion = runCheckup({
    steps,
    testKeys: steps.flatMap(step => step.testKeys),
    services: simulator.services,
    channel,
    signal: controller.signal,
    saveResult: async update => savedResults.push(update),
  });
  await jest.advanceTimersByTimeAsync(0);
  const sendCommand = async command => {
    channel.sendCommand(command);
    await jest.advanceTimersByTimeAsync(500);
  };
  return {
    channel,
    controller,
    savedResults,
    completion,
    sendCommand,
    getPhase: () => channel.getState().phase,
  };
}

describe('verdicts', () => {
  it('moves on from a pass without a tap', async () => {
    const run = await startRun(
      createStep(AUTOMATIC_KEY, () => ({ status: 'pass' })),
      createStep(PROMPTED_KEY, measureUntilAbort)
    );

    await jest.advanceTimersByTimeAsync(1000);

    expect(run.savedResults).toMatchObject([{ outcome: 'pass', method: 'auto' }]);
    expect(run.channel.getState().step.id).toBe(PROMPTED_KEY);
  });

  it('saves a failure before it offers another attempt', async () => {
    const run = await startRun(
      createStep(AUTOMATIC_KEY, returnInOrder({ status: 'fail' }, { status: 'pass' }))
    );

    await run.sendCommand('retry');

    expect(run.savedResults.map(({ outcome }) => outcome)).toEqual(['fail', 'pass']);
  });

  it('keeps what was measured when the user skips', async () => {
    const run = await startRun(createStep(AUTOMATIC_KEY, measureUntilAbort));

    await run.sendCommand('skip');

    expect(run.savedResults).toMatchObject([{ outcome: 'skipped', measured: { sampleCount: 3 } }]);
  });

  it('lets a double tap answer only one prompt', async () => {
    const askAtOnce = () => ({ status: 'inconclusive' });
    const run = await startRun(
      createStep(PROMPTED_KEY, askAtOnce),
      createStep('dead_pixels', askAtOnce)
    );

    run.channel.sendCommand('pass');
    await jest.advanceTimersByTimeAsync(150);
    await run.sendCommand('pass');

    expect(run.savedResults).toHaveLength(1);
  });

  it('restarts a demonstration on return from the background', async () => {
    const runDemonstration = jest.fn(waitForAbort);
    await startRun(createStep(PROMPTED_KEY, () => ({ status: 'inconclusive', runDemonstration })));

    for (const isForeground of [false, true]) {
      simulator.phone.setForeground(isForeground);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(runDemonstration.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
  });

  it('leaves the test pending when the user exits', async () => {
    const run = await startRun(createStep(AUTOMATIC_KEY, measureUntilAbort));

    run.controller.abort();
    await run.completion;

    expect(run.savedResults).toEqual([]);
  });
});

describe('timeouts', () => {
  it('fails a test without a manual prompt', async () => {
    const run = await startRun(createStep(AUTOMATIC_KEY, measureUntilAbort));

    await jest.advanceTimersByTimeAsync(20_000);

    expect(run.savedResults).toMatchObject([{ outcome: 'fail', reason: 'timeout' }]);
  });

  it('leads to the manual prompt, whose answer keeps what was measured', async () => {
    const run = await startRun(createStep(PROMPTED_KEY, measureUntilAbort));
    await jest.advanceTimersByTimeAsync(20_000);

    await run.sendCommand('pass');

    expect(run.savedResults).toMatchObject([
      { outcome: 'pass', method: 'manual', measured: { sampleCount: 3 } },
    ]);
  });

  it('measures again when the user asks for it at the prompt', async () => {
    const run = await startRun(
      createStep(PROMPTED_KEY, returnInOrder({ status: 'inconclusive' }, { status: 'pass' }))
    );

    await run.sendCommand('retry');

    expect(run.savedResults).toMatchObject([{ outcome: 'pass', method: 'auto' }]);
  });

  it('stops the clock in the background', async () => {
    const run = await startRun(createStep(AUTOMATIC_KEY, measureUntilAbort));

    simulator.phone.setForeground(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(run.channel.getState().remainingSec).toBe(20);
  });

  it('moves on from a procedure that never returns', async () => {
    const run = await startRun(createStep(PROMPTED_KEY, () => new Promise(() => {})));

    await jest.advanceTimersByTimeAsync(25_000);

    expect(run.getPhase().kind).toBe('prompt');
  });

  it('keeps the other automatic checks when one never returns', async () => {
    const run = await startRun(
      createAutomaticStep([
        { testKey: 'storage', runCheck: async () => ({ status: 'pass' }) },
        { testKey: AUTOMATIC_KEY, runCheck: () => new Promise(() => {}) },
      ])
    );

    await jest.advanceTimersByTimeAsync(25_000);

    expect(run.savedResults.map(({ outcome }) => outcome)).toEqual(['pass', 'fail']);
  });
});

describe('blocked tests', () => {
  const BLOCKED = { status: 'blocked', reason: 'interrupted' };

  it('records a skip with the reason', async () => {
    const run = await startRun(createStep(AUTOMATIC_KEY, () => BLOCKED));

    await run.sendCommand('skip');

    expect(run.savedResults).toMatchObject([{ outcome: 'skipped', reason: 'interrupted' }]);
  });

  it('asks once for all tests that are blocked for the same reason', async () => {
    const runProcedure = async () => ({ [AUTOMATIC_KEY]: BLOCKED, [PROMPTED_KEY]: { ...BLOCKED } });
    const run = await startRun({
      id: 'pair',
      testKeys: [AUTOMATIC_KEY, PROMPTED_KEY],
      runProcedure,
    });

    await run.sendCommand('skip');

    expect(run.savedResults).toHaveLength(2);
  });

  it('neither times out nor retries while nothing changes', async () => {
    const step = createStep(AUTOMATIC_KEY, () => ({ ...BLOCKED, waitForChange: waitForAbort }));
    const run = await startRun(step);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(step.runProcedure).toHaveBeenCalledTimes(1);
    expect(run.savedResults).toEqual([]);
  });

  it('retries when the precondition changes', async () => {
    const waitForChange = () => new Promise(resolve => setTimeout(resolve, 5000));
    const run = await startRun(
      createStep(AUTOMATIC_KEY, returnInOrder({ ...BLOCKED, waitForChange }, { status: 'pass' }))
    );

    await jest.advanceTimersByTimeAsync(5000);

    expect(run.savedResults).toMatchObject([{ outcome: 'pass' }]);
  });
});

describe('exceptions', () => {
  it('reports an exception and records no verdict', async () => {
    const reportError = jest.spyOn(simulator.services.crashReporter, 'reportError');
    const run = await startRun(
      createStep(AUTOMATIC_KEY, () => Promise.reject(new Error('defect')))
    );

    await run.sendCommand('skip');

    expect(reportError).toHaveBeenCalledWith(new Error('defect'), 'step multitouch');
    expect(run.savedResults).toMatchObject([{ outcome: 'skipped', reason: 'internal_error' }]);
  });

  it('withdraws the prompt when its demonstration throws', async () => {
    const runDemonstration = () => Promise.reject(new Error('defect'));

    const run = await startRun(
      createStep(PROMPTED_KEY, () => ({ status: 'inconclusive', runDemonstration }))
    );

    expect(run.getPhase().kind).toBe('error');
  });
});
