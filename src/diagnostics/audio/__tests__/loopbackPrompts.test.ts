import { isUnconfirmed } from '@probewise/core';

import { AUDIO_CONDITIONS, AUDIO_FAULTS } from '../../../../dev/faults/audio';
import { createSimulator } from '../../../../dev/simulator';
import { simulateOutcomes } from '../../../../test/support/simulateOutcomes';
import { simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';

const SPEAKERS = ['loudspeaker', 'earpiece'];
const MICROPHONES = ['microphone_bottom', 'microphone_front', 'microphone_back'];

function createDevice(deviceId, row) {
  const simulator = createSimulator(deviceId);
  row.setEnabled(simulator, true);
  return simulator;
}

describe('a microphone that misses the tone', () => {
  function startMicrophoneTest(configure) {
    const simulator = createSimulator('iphone-pro');
    simulator.audio.soundPath.toneSuppressingMicrophones = ['microphone_back'];
    configure?.(simulator);
    return startRun(simulator, ['microphone_back']);
  }

  it.each([
    ['it is dead', ({ phone }) => phone.brokenComponents.add('microphone_back')],
    [
      'it records room noise alone',
      ({ audio }) => Object.assign(audio.soundPath, { voiceRms: 0, roomNoiseRms: 0.03 }),
    ],
  ])('cannot be passed when %s', async (_, configure) => {
    const run = startMicrophoneTest(configure);
    await run.advanceTime(15_000);

    await run.sendCommand('pass');

    expect(run.getPhase()).toMatchObject({
      prompt: { reason: 'no_voice' },
      answers: ['skip', 'fail'],
    });
  });

  it('has its answers only after the playback', async () => {
    const run = startMicrophoneTest();
    await run.advanceTime(11_500);
    expect(run.getPhase()).toMatchObject({ prompt: { status: 'question' }, answers: ['skip'] });

    await run.advanceTime(1500);

    expect(run.getPhase().answers).toContain('pass');
  });
});

describe('android-budget in a noisy room', () => {
  async function startNoisyRun() {
    const simulator = createDevice('android-budget', AUDIO_CONDITIONS.noisy_room);
    const run = startRun(simulator, [...SPEAKERS, 'microphone_bottom']);
    await run.advanceTime(3000);
    return run;
  }

  it('says within 3 s that it is too loud', async () => {
    const run = await startNoisyRun();

    expect(run.getPrompt()).toEqual({ status: 'blocked', reason: 'room_too_loud' });
  });

  it.each(['pass', 'fail', 'cannotTell'])(
    'skips the microphone with that reason after %s',
    async command => {
      const run = await startNoisyRun();

      await run.sendCommand(command);
      await run.sendCommand('skip');

      expect(run.results.microphone_bottom).toMatchObject({
        outcome: 'skipped',
        reason: 'room_too_loud',
      });
    }
  );

  it('then asks the user about the loudspeaker', async () => {
    const run = await startNoisyRun();

    await run.sendCommand('skip');

    expect(run.getState()).toMatchObject({
      activeTestKeys: ['loudspeaker'],
      phase: { prompt: { status: 'question' } },
    });
  });
});

it('records a wired accessory that stays listed against the speakers only', async () => {
  const simulator = createDevice('iphone-pro', AUDIO_FAULTS.headphone_mode_stuck);

  const outcomes = await simulateOutcomes(simulator, [...SPEAKERS, ...MICROPHONES]);

  expect(outcomes).toEqual({ fail: SPEAKERS, skipped: MICROPHONES });
});

it('does not fail a microphone that is tested alone in headphone mode', async () => {
  const simulator = createDevice('iphone-pro', AUDIO_FAULTS.headphone_mode_stuck);

  expect((await simulateTest(simulator, 'microphone_bottom')).outcome).toBe('skipped');
});

it('does not fail a microphone that is tested alone when the only speaker is dead', async () => {
  const simulator = createSimulator('tablet-wifi');
  simulator.phone.brokenComponents.add('loudspeaker');

  expect(await simulateTest(simulator, 'microphone_front')).toMatchObject({
    outcome: 'skipped',
    reason: 'no_working_speaker',
  });
});

it('records a recorder that always refuses against the microphone only', async () => {
  const simulator = createSimulator('android-budget');
  simulator.audio.hardware.isBusy = true;
  const run = startRun(simulator, ['loudspeaker', 'microphone_bottom']);
  await run.advanceTime(3000);

  await run.sendCommand('fail');

  expect(run.results).toMatchObject({
    loudspeaker: { outcome: 'skipped' },
    microphone_bottom: { outcome: 'fail', reason: 'recorder_refused' },
  });
});

it('keeps three passes when the user leaves', async () => {
  const run = startRun(createSimulator('android-tof'), [
    ...SPEAKERS,
    'microphone_bottom',
    'microphone_back',
  ]);
  await run.advanceTime(5000);

  await run.exitRun();

  expect(run.savedOutcomes).toEqual(['pass', 'pass', 'pass']);
});

it('keeps a buzz that was recorded before a skip', async () => {
  const run = startRun(createDevice('iphone-pro', AUDIO_FAULTS.speaker_buzz), ['loudspeaker']);
  await run.advanceTime(2000);

  await run.sendCommand('skip');

  expect(run.results.loudspeaker).toMatchObject({ outcome: 'skipped', reason: 'speaker_buzz' });
});

describe.each(['iphone-pro', 'android-budget', 'tablet-wifi'])('a healthy %s', deviceId => {
  it.each([500, 2000, 3500, 5000])(
    'has no unconfirmed result after a skip at %i ms',
    async timeMs => {
      const simulator = createSimulator(deviceId);
      const run = startRun(
        simulator,
        [...SPEAKERS, ...MICROPHONES].filter(key => simulator.phone.components.has(key))
      );
      await run.advanceTime(timeMs);

      await run.sendCommand('skip');

      expect(run.results.loudspeaker.outcome).toBe('skipped');
      expect(Object.values(run.results).filter(isUnconfirmed)).toEqual([]);
    }
  );
});

it('lets the user judge the loudspeaker without the microphone permission', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.permissions.microphone = 'denied';

  expect(await simulateTest(simulator, 'loudspeaker')).toMatchObject({
    outcome: 'pass',
    method: 'manual',
  });
});

it('names the privacy switch of Android after a silenced recording', async () => {
  const simulator = createDevice('android-tof', AUDIO_CONDITIONS.microphone_muted);
  const run = startRun(simulator, ['microphone_bottom']);
  await run.advanceTime(3000);

  expect(run.getPrompt()).toMatchObject({ status: 'blocked', reason: 'microphone_muted' });
});

it('measures on a retry once microphone access is on', async () => {
  const simulator = createDevice('android-tof', AUDIO_CONDITIONS.microphone_muted);
  const run = startRun(simulator, ['microphone_bottom']);
  await run.advanceTime(3000);

  AUDIO_CONDITIONS.microphone_muted.setEnabled(simulator, false);
  await run.sendCommand('retry');
  await run.advanceTime(4000);

  expect(run.results.microphone_bottom.outcome).toBe('pass');
});
