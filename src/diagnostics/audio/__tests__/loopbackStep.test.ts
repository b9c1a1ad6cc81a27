import { createSimulator } from '../../../../dev/simulator';
import { simulateOutcomes } from '../../../../test/support/simulateOutcomes';
import { simulateAffirmedTest, simulateTest } from '../../../../test/support/simulateTests';
import { startRun } from '../../../../test/support/startRun';
import { listMicrophones } from '../microphones';

const SPEAKERS = ['loudspeaker', 'earpiece'];
const MICROPHONES = ['microphone_bottom', 'microphone_front', 'microphone_back'];
const PARTS = [...SPEAKERS, ...MICROPHONES];

function createPhone(brokenComponents = [], deviceId = 'iphone-pro') {
  const simulator = createSimulator(deviceId);
  for (const component of brokenComponents) simulator.phone.brokenComponents.add(component);
  return simulator;
}

describe.each([...PARTS, 'microphone_extra'])('%s', testKey => {
  it('passes automatically on its own when it works', async () => {
    const simulator = createPhone();
    simulator.phone.components.add(testKey);

    expect(await simulateTest(simulator, testKey)).toMatchObject({
      outcome: 'pass',
      method: 'auto',
      measured: { peakHz: 1000 },
    });
  });

  it('fails on its own when it is dead', async () => {
    const simulator = createPhone([testKey]);
    simulator.phone.components.add(testKey);

    expect((await simulateTest(simulator, testKey)).outcome).toBe('fail');
  });

  it('fails no other part when it is dead', async () => {
    const simulator = createPhone([testKey]);
    simulator.phone.components.add(testKey);
    const otherParts = PARTS.filter(part => part !== testKey);

    const outcomes = await simulateOutcomes(simulator, [testKey, ...otherParts]);

    expect(outcomes).toEqual({ fail: [testKey], pass: otherParts });
  });
});

it('passes five working parts within 7.3 s, without a tap', async () => {
  const run = startRun(createPhone(), PARTS);

  await run.advanceTime(7300);

  expect(run.savedOutcomes).toEqual(PARTS.map(() => 'pass'));
});

it('fails a loudspeaker with one dead channel, and names the channel', async () => {
  const simulator = createPhone();
  simulator.audio.soundPath.deadChannel = 'right';

  expect(await simulateTest(simulator, 'loudspeaker')).toMatchObject({
    outcome: 'fail',
    measured: { isLeftChannelHeard: true, isRightChannelHeard: false },
  });
});

it('skips the microphones when no speaker works', async () => {
  const outcomes = await simulateOutcomes(createPhone(SPEAKERS), PARTS);

  expect(outcomes).toEqual({ fail: SPEAKERS, skipped: MICROPHONES });
});

it('fails dead microphones although the user hears the speakers', async () => {
  const outcomes = await simulateOutcomes(createPhone(MICROPHONES), PARTS);

  expect(outcomes).toEqual({ pass: SPEAKERS, fail: MICROPHONES });
});

it('plays a recording back on the earpiece when the loudspeaker is dead', async () => {
  const simulator = createPhone(['loudspeaker']);
  simulator.audio.soundPath.toneSuppressingMicrophones = ['microphone_back'];
  const playRecording = jest.spyOn(simulator.services.audioPlayer, 'playRecording');

  await simulateOutcomes(simulator, PARTS);

  expect(playRecording.mock.calls[0][1]).toBe('earpiece');
});

describe('volume', () => {
  it.each(['iphone-pro', 'android-tof'])('is raised from zero on %s', async deviceId => {
    const simulator = createPhone([], deviceId);
    simulator.audio.volume.state.volume = 0;
    simulator.audio.hardware.callVolume = 0;

    expect(await simulateOutcomes(simulator, SPEAKERS)).toEqual({ pass: SPEAKERS });
  });

  it('is restored on each route of iOS', async () => {
    const simulator = createPhone();

    await simulateOutcomes(simulator, SPEAKERS);

    expect(simulator.audio.volume.state.volume).toBe(0.25);
    expect(simulator.audio.hardware.callVolume).toBe(0.4);
  });

  it('fails nothing when the system keeps it at zero', async () => {
    const simulator = createPhone();
    simulator.audio.volume.state.volume = 0;
    jest.spyOn(simulator.services.volume, 'setVolume').mockResolvedValue();

    expect(await simulateOutcomes(simulator, PARTS)).toEqual({ skipped: PARTS });
  });

  it('is restored on both streams when the recorder throws', async () => {
    const simulator = createPhone([], 'android-tof');
    jest.spyOn(simulator.services.audioLoopback, 'recordAudio').mockRejectedValue(new Error());

    await simulateTest(simulator, 'earpiece');

    expect(simulator.audio.volume.state.volume).toBe(0.25);
    expect(simulator.audio.hardware.callVolume).toBe(0.4);
  });
});

describe('routes', () => {
  it.each([
    ['wired', 'wired_accessory_listed'],
    ['wireless', 'audio_accessory_connected'],
  ])('plays no tone into a %s accessory', async (accessory, reason) => {
    const simulator = createPhone();
    simulator.audio.hardware.setAccessories([accessory]);

    const result = await simulateAffirmedTest(simulator, 'loudspeaker');

    expect(result).toMatchObject({ outcome: 'skipped', reason });
    expect(simulator.audio.hardware.playedSounds).toEqual({});
  });

  it('does not pass a dead microphone when earbuds take the input during capture', async () => {
    const simulator = createPhone(['microphone_bottom']);
    simulator.phone.subscribeToActivities(() => {
      simulator.audio.hardware.inputSubstitutes = { microphone_bottom: 'external' };
    });

    const result = await simulateTest(simulator, 'microphone_bottom');

    expect(result).toMatchObject({ outcome: 'skipped', reason: 'audio_accessory_connected' });
  });

  it.each([
    ['loudspeaker', 'earpiece'],
    ['earpiece', 'loudspeaker'],
  ])('does not pass a dead %s on the tone of the %s', async (speaker, substitute) => {
    const simulator = createPhone([speaker]);
    simulator.audio.hardware.outputSubstitutes = { [speaker]: substitute };

    const outcomes = await simulateOutcomes(simulator, PARTS);

    expect(outcomes).toEqual({ fail: [speaker], pass: [substitute, ...MICROPHONES] });
  });

  it.each([
    ['dead', 'skipped', ['microphone_back']],
    ['working', 'skipped', []],
  ])('records a %s microphone that the system replaces as %s', async (_, outcome, broken) => {
    const simulator = createPhone(broken);
    simulator.audio.hardware.inputSubstitutes = { microphone_back: 'microphone_front' };

    const result = await simulateAffirmedTest(simulator, 'microphone_back');

    expect(result).toMatchObject({ outcome, reason: 'microphone_not_selected' });
  });

  it('does not pass a dead microphone that the system mixes with a working one', async () => {
    const simulator = createPhone(['microphone_back'], 'android-tof');
    simulator.audio.hardware.activeMicrophoneIds = ['microphone_bottom', 'microphone_back'];

    const result = await simulateTest(simulator, 'microphone_back');

    expect(result).toMatchObject({ outcome: 'skipped', reason: 'microphones_mixed' });
  });

  it('records that the route was mono', async () => {
    const simulator = createPhone();
    simulator.audio.hardware.outputChannelCount = 1;

    expect((await simulateTest(simulator, 'loudspeaker')).measured.isMonoRoute).toBe(true);
  });

  it('withdraws the loudspeaker prompt when its tone goes to earbuds', async () => {
    const simulator = createPhone(['loudspeaker']);
    const run = startRun(simulator, ['loudspeaker']);
    await run.advanceTime(20_000);

    simulator.audio.hardware.setAccessories(['wireless']);
    await run.sendCommand('replay');
    await run.advanceTime(1000);

    expect(run.getPhase()).toMatchObject({ prompt: { reason: 'audio_accessory_connected' } });
  });

  it('fails nothing while a call holds the audio hardware', async () => {
    const simulator = createPhone();
    simulator.audio.hardware.isBusy = true;

    expect(await simulateOutcomes(simulator, PARTS)).toEqual({ skipped: PARTS });
  });
});

it('passes working parts at their prompts when noise suppression removes the tone', async () => {
  const simulator = createPhone();
  simulator.audio.soundPath.toneSuppressingMicrophones = MICROPHONES;

  expect(await simulateOutcomes(simulator, PARTS)).toEqual({ pass: PARTS });
});

it.each([
  ['android-tof', ['', ''], ['bottom', 'extra']],
  ['android-tof', ['top', 'back'], ['bottom', 'back']],
  ['android-tof', ['bottom', 'back', 'back'], ['bottom', 'back', 'extra']],
  ['tablet-wifi', ['front', 'top'], ['front', 'extra']],
  ['tablet-wifi', [''], ['bottom']],
])('on %s assigns the locations %j to %j', async (deviceId, locations, expectedPositions) => {
  const { services } = createSimulator(deviceId);
  jest
    .spyOn(services.audioLoopback, 'listMicrophones')
    .mockResolvedValue(locations.map((location, index) => ({ id: String(index), location })));

  const testKeys = (await listMicrophones(services)).map(({ testKey }) => testKey);

  expect(testKeys).toEqual(expectedPositions.map(position => `microphone_${position}`));
});

it('does not let mono audio hide a dead stereo channel', async () => {
  const simulator = createPhone();
  Object.assign(simulator.audio.soundPath, { deadChannel: 'right', isMonoAudio: true });

  expect(await simulateTest(simulator, 'loudspeaker')).toMatchObject({
    outcome: 'skipped',
    reason: 'mono_audio',
  });
});
