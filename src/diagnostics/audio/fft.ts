/** Reorders `values` so that each index swaps with the index that has its bits reversed. */
function applyBitReversal(values: Float64Array): void {
  let reversedIndex = 0;
  for (let index = 1; index < values.length; index += 1) {
    let bit = values.length >> 1;
    for (; (reversedIndex & bit) !== 0; bit >>= 1) reversedIndex ^= bit;
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      const value = values[index] ?? 0;
      values[index] = values[reversedIndex] ?? 0;
      values[reversedIndex] = value;
    }
  }
}

/** A radix-2 FFT, in place. */
function computeFft(real: Float64Array, imaginary: Float64Array): void {
  const size = real.length;
  applyBitReversal(real);
  applyBitReversal(imaginary);
  for (let span = 1; span < size; span *= 2) {
    for (let offset = 0; offset < span; offset += 1) {
      const angle = (-Math.PI * offset) / span;
      const cosine = Math.cos(angle);
      const sine = Math.sin(angle);
      for (let even = offset; even < size; even += 2 * span) {
        const odd = even + span;
        const evenReal = real[even] ?? 0;
        const evenImaginary = imaginary[even] ?? 0;
        const oddReal = real[odd] ?? 0;
        const oddImaginary = imaginary[odd] ?? 0;
        const rotatedReal = oddReal * cosine - oddImaginary * sine;
        const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
        real[even] = evenReal + rotatedReal;
        imaginary[even] = evenImaginary + rotatedImaginary;
        real[odd] = evenReal - rotatedReal;
        imaginary[odd] = evenImaginary - rotatedImaginary;
      }
    }
  }
}

/**
 * The bin powers of real `values`, from an FFT of half their size: the even samples are its real
 * input and the odd samples its imaginary input, and their two spectra are separated by symmetry.
 */
function computeRealFftPowers(values: Float64Array): Float64Array {
  const binCount = values.length / 2;
  const real = new Float64Array(binCount);
  const imaginary = new Float64Array(binCount);
  for (let index = 0; index < binCount; index += 1) {
    real[index] = values[2 * index] ?? 0;
    imaginary[index] = values[2 * index + 1] ?? 0;
  }
  computeFft(real, imaginary);

  return real.map((binReal, index) => {
    const binImaginary = imaginary[index] ?? 0;
    const mirrorIndex = (binCount - index) % binCount;
    const mirrorReal = real[mirrorIndex] ?? 0;
    const mirrorImaginary = imaginary[mirrorIndex] ?? 0;
    const oddReal = binImaginary + mirrorImaginary;
    const oddImaginary = mirrorReal - binReal;
    const angle = (-Math.PI * index) / binCount;
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const sumReal = binReal + mirrorReal + oddReal * cosine - oddImaginary * sine;
    const sumImaginary = binImaginary - mirrorImaginary + oddReal * sine + oddImaginary * cosine;
    return (sumReal * sumReal + sumImaginary * sumImaginary) / 4;
  });
}

export interface PowerSpectrum {
  /** From 0 Hz up to half the sample rate. */
  powers: Float64Array;
  binWidthHz: number;
}

/** Applies a Hann window to `samples` and pads them with zeros to a power of two. */
export function computePowerSpectrum(samples: Float64Array, sampleRateHz: number): PowerSpectrum {
  const values = new Float64Array(2 ** Math.ceil(Math.log2(samples.length)));
  const windowStep = Math.PI / samples.length;
  values.set(samples.map((sample, index) => sample * Math.sin(windowStep * index) ** 2));
  return { powers: computeRealFftPowers(values), binWidthHz: sampleRateHz / values.length };
}

/** The strongest bin and the median power within `halfWidthHz` of `centerHz`. */
export function summarizeBand(spectrum: PowerSpectrum, centerHz: number, halfWidthHz: number) {
  const startIndex = Math.round((centerHz - halfWidthHz) / spectrum.binWidthHz);
  const endIndex = Math.round((centerHz + halfWidthHz) / spectrum.binWidthHz);
  const powers = spectrum.powers.subarray(startIndex, endIndex + 1);
  const sortedPowers = powers.slice().sort();
  const peakPower = sortedPowers[powers.length - 1] ?? 0;
  return {
    peakIndex: startIndex + powers.indexOf(peakPower),
    peakPower,
    medianPower: sortedPowers[powers.length >> 1] ?? 0,
  };
}
