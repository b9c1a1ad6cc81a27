import { addSine, convertToPcm, createNoise } from '../../../../dev/audio/synthesis';
import { detectTone } from '../detectTone';
import { computePowerSpectrum } from '../fft';

const SAMPLE_RATE_HZ = 16_000;

function analyzeSine(options, sampleRateHz = SAMPLE_RATE_HZ) {
  const noise = createNoise(sampleRateHz, 0.003);
  const waveform = addSine(noise, sampleRateHz, { rms: 0.03, startMs: 300, ...options });
  return detectTone(convertToPcm(waveform, sampleRateHz));
}

/** `getValue` takes the seconds since the sound began, 300 ms into the recording. */
function analyzeSound(getValue) {
  const waveform = createNoise(SAMPLE_RATE_HZ, 0.003).map((noise, index) => {
    const timeSec = index / SAMPLE_RATE_HZ - 0.3;
    return timeSec < 0 ? noise : noise + 0.05 * getValue(timeSec);
  });
  return detectTone(convertToPcm(waveform, SAMPLE_RATE_HZ));
}

const getTonePhase = timeSec => 2 * Math.PI * 1000 * timeSec;

it('computes the same spectrum as a direct Fourier transform', () => {
  const samples = createNoise(SAMPLE_RATE_HZ, 1).slice(0, 64);
  const windowed = samples.map((sample, index) => sample * Math.sin((Math.PI * index) / 64) ** 2);
  const correlateBin = (bin, wave) =>
    windowed.reduce((sum, value, index) => sum + value * wave((2 * Math.PI * bin * index) / 64), 0);
  const expectedPowers = Array.from({ length: 32 }, (_, bin) =>
    expect.closeTo(correlateBin(bin, Math.cos) ** 2 + correlateBin(bin, Math.sin) ** 2, 8)
  );

  expect([...computePowerSpectrum(samples, 64).powers]).toEqual(expectedPowers);
});

it.each([16_000, 22_050, 32_000, 44_100, 48_000])('finds the tone at %i Hz', sampleRateHz => {
  expect(analyzeSine({}, sampleRateHz)).toMatchObject({ isDetected: true, peakHz: 1000 });
});

it.each([
  ['without latency', { startMs: 250 }],
  ['with 240 ms of latency', { startMs: 490 }],
  ['that starts 500 ms late', { startMs: 810 }],
  ['10 dB below the noise', { rms: 0.00095 }],
  ['at 955 Hz', { frequencyHz: 955 }],
  ['at 1045 Hz', { frequencyHz: 1045 }],
  ['that clips the microphone', { rms: 2 }],
])('finds a tone %s', (_, options) => {
  expect(analyzeSine(options).isDetected).toBe(true);
});

it('finds the tone beside a louder whistle in the band', () => {
  const whistle = addSine(createNoise(SAMPLE_RATE_HZ, 0.003), SAMPLE_RATE_HZ, {
    rms: 0.03,
    startMs: 0,
    frequencyHz: 1033,
  });
  const waveform = addSine(whistle, SAMPLE_RATE_HZ, { rms: 0.01, startMs: 300 });

  expect(detectTone(convertToPcm(waveform, SAMPLE_RATE_HZ))).toMatchObject({
    isDetected: true,
    peakHz: 1000,
  });
});

it('measures the levels of the tone and the room in dB of full scale', () => {
  expect(analyzeSine({ rms: 0.1 }, 48_000)).toMatchObject({
    levelDb: expect.closeTo(-20, 0),
    noiseDb: expect.closeTo(-50.5, 0),
  });
});

it('finds a tone that gain control lowers by 3 dB', () => {
  const analysis = analyzeSound(time => (time < 0.5 ? 1 : 0.71) * Math.sin(getTonePhase(time)));

  expect(analysis.isDetected).toBe(true);
});

it.each([
  ['noise alone', { rms: 0 }],
  ['a tone less than 20 dB over the noise floor', { rms: 0.00025 }],
  ['a hum that began before the request', { startMs: 0 }],
  ['a short beep', { endMs: 800 }],
  ['a late beep', { startMs: 950 }],
  ['a tone at 940 Hz', { frequencyHz: 940 }],
  ['a tone at 1060 Hz', { frequencyHz: 1060 }],
  ['an alarm at 3 kHz, which aliases to 1 kHz', { frequencyHz: 3020, rms: 0.3 }],
  ['an alarm at 5 kHz, which aliases to 1 kHz', { frequencyHz: 4980, rms: 0.3 }],
])('rejects %s', (_, options) => {
  expect(analyzeSine(options).isDetected).toBe(false);
});

it.each([
  ['a decaying bell', time => Math.exp(-2 * time) * Math.sin(getTonePhase(time))],
  ['a note with vibrato', time => Math.sin(getTonePhase(time) + 2 * Math.sin(30 * time))],
  ['a beeping alarm', time => (time % 0.4 < 0.2 ? Math.sin(getTonePhase(time)) : 0)],
  ['a rising siren', time => Math.sin(getTonePhase(time) + 60 * time ** 2)],
])('rejects %s', (_, getValue) => {
  expect(analyzeSound(getValue).isDetected).toBe(false);
});

it.each([0, 20_000])('reports 0 dB for %i samples of digital silence', sampleCount => {
  const analysis = detectTone({ samples: new Int16Array(sampleCount), sampleRateHz: 16_000 });

  expect(analysis).toMatchObject({ isDetected: false, snrDb: 0 });
});
