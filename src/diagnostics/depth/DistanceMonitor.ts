import type { DistanceFit } from '@probewise/core';

import type { DepthFrame } from '@/services/depth/depthServices';

import {
  computeBaselineMm,
  isTracked,
  measureReprojectionErrors,
  type Distortion,
  type TrackedFrame,
} from './reprojectDepth';
import { computeFraction } from './statistics';
import { DISTANCE_LIMITS } from './thresholds';

const { shortScale, longScale, bow, maxError } = DISTANCE_LIMITS;

/** The healthy sensor comes first. */
const HYPOTHESES: readonly (Distortion & { fit: DistanceFit })[] = [
  { fit: 'consistent', scale: 1, bow: 0 },
  { fit: 'short', scale: shortScale, bow: 0 },
  { fit: 'long', scale: longScale, bow: 0 },
  { fit: 'warped', scale: 1, bow },
  { fit: 'warped', scale: 1, bow: -bow },
];

/**
 * Checks a LiDAR's distances against the tracked movement of the phone: two frames of one scene
 * agree best under the hypothesis that describes the sensor.
 */
export class DistanceMonitor {
  /** Newest first, and no older than `maxPairIntervalMs`. */
  private keyframes: TrackedFrame[] = [];
  /** Parallel to `HYPOTHESES`. */
  private errorSums = HYPOTHESES.map(() => 0);
  private pairCount = 0;
  private trackedFrameCount = 0;

  addFrame(frame: DepthFrame): void {
    if (!isTracked(frame)) {
      // Tracking can resume with another origin.
      this.keyframes = [];
      return;
    }
    const { pairIntervalsMs, maxPairIntervalMs, keyframeIntervalMs, minBaselineMm } =
      DISTANCE_LIMITS;
    const getAgeMs = (keyframe: TrackedFrame) => frame.timestampMs - keyframe.timestampMs;
    this.keyframes = this.keyframes.filter(keyframe => getAgeMs(keyframe) <= maxPairIntervalMs);

    const minAgeMs = pairIntervalsMs[this.trackedFrameCount % pairIntervalsMs.length] ?? 0;
    const source = this.keyframes.find(
      keyframe =>
        getAgeMs(keyframe) >= minAgeMs && computeBaselineMm(keyframe, frame) >= minBaselineMm
    );
    if (source !== undefined) this.addPair(source, frame);

    if (this.keyframes.every(keyframe => getAgeMs(keyframe) >= keyframeIntervalMs)) {
      this.keyframes.unshift(frame);
    }
    this.trackedFrameCount += 1;
  }

  getMetrics(): { distanceFit: DistanceFit; distanceError: number } {
    const { errorSums, pairCount } = this;
    const distanceError = computeFraction(errorSums[0] ?? 0, pairCount);
    const bestHypothesis = HYPOTHESES[errorSums.indexOf(Math.min(...errorSums))];
    if (pairCount < DISTANCE_LIMITS.minPairCount || bestHypothesis === undefined) {
      return { distanceFit: 'unchecked', distanceError };
    }
    const isUnexplained = bestHypothesis.fit === 'consistent' && distanceError > maxError;
    return { distanceFit: isUnexplained ? 'warped' : bestHypothesis.fit, distanceError };
  }

  private addPair(source: TrackedFrame, target: TrackedFrame): void {
    const errors = measureReprojectionErrors(source, target, HYPOTHESES);
    if (!errors.every(error => error !== null)) return;

    const scaleErrors = errors.filter((_, index) => HYPOTHESES[index]?.bow === 0);
    const leastError = Math.min(...scaleErrors);
    const contrast = Math.max(...scaleErrors) - leastError;
    if (contrast < DISTANCE_LIMITS.minScaleContrast && leastError <= maxError) return;

    this.errorSums = errors.map((error, index) => error + (this.errorSums[index] ?? 0));
    this.pairCount += 1;
  }
}
