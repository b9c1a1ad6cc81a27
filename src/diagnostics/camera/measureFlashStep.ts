/** A switch must change the brightness this many times more than anything moves it the other way. */
const MIN_STEP_TO_NOISE_RATIO = 3;

export interface TorchPhase {
  isOn: boolean;
  /** From each frame to the next, starting at the last frame before the switch. */
  brightnessChanges: readonly number[];
}

/** Removes the steady drift of a pan, and makes a change that follows the torch positive. */
function listResponses({ isOn, brightnessChanges }: TorchPhase): number[] {
  const sortedChanges = [...brightnessChanges].sort((first, second) => first - second);
  const drift = sortedChanges[Math.floor(sortedChanges.length / 2)] ?? 0;
  return brightnessChanges.map(change => (isOn ? change - drift : drift - change));
}

/**
 * The smallest step of the brightness that followed a switch of the torch, at any delay. Null when
 * flicker or movement could have made such steps, or when a change is NaN.
 */
export function measureFlashStep(phases: readonly TorchPhase[]): number | null {
  const responses = phases.map(listResponses);
  const step = Math.min(...responses.map(phaseResponses => Math.max(...phaseResponses)));
  const noise = -Math.min(...responses.flat());
  return step > MIN_STEP_TO_NOISE_RATIO * noise ? step : null;
}
