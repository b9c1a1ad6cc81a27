import {
  addBuzz,
  addSine,
  convertToPcm,
  createNoise,
  insertGaps,
  mixWaveforms,
} from '../../../../dev/audio/synthesis';
import { detectTone } from '../detectTone';

const START_MS = 300;

describe.each([24_000, 44_100])('at %i Hz', sampleRateHz => {
  const noise = createNoise(sampleRateHz, 0.01);
  const tone = addSine(new Float64Array(noise.length), sampleRateHz, {
    rms: 0.1,
    startMs: START_MS,
  });
  const analyzeSound = sound => detectTone(convertToPcm(mixWaveforms(noise, sound), sampleRateHz));

  it.each([0, 1])('finds a buzz at -20 dB with a rolloff of %i', rolloff => {
    const sound = addBuzz(tone, sampleRateHz, { rms: 0.01, startMs: START_MS, rolloff });

    expect(analyzeSound(sound).defect).toBe('buzz');
  });

  it.each([20, 30, 70])('counts three gaps of %i ms', durationMs => {
    const sound = insertGaps(tone, sampleRateHz, { startTimesMs: [500, 750, 1100], durationMs });

    expect(analyzeSound(sound)).toMatchObject({ defect: 'dropout', dropoutCount: 3 });
  });

  it.each([
    [
      'a third harmonic of 35%',
      () => addSine(tone, sampleRateHz, { rms: 0.035, startMs: START_MS, frequencyHz: 3000 }),
    ],
    ['a clipping microphone', () => tone.map(value => 60 * value)],
    [
      'a level that rises by 6 dB',
      () => tone.map((value, index) => value * (1 + index / tone.length)),
    ],
  ])('finds no defect in %s', (_, createSound) => {
    expect(analyzeSound(createSound())).toMatchObject({ isDetected: true, defect: null });
  });
});
