import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import type { Check, GeometryFigures, PositionReason } from './assessment';
import { DepthAnalyzer } from './DepthAnalyzer';
import { createCenteredBounds, FACE_GUIDE, getUprightSize } from './frameGeometry';
import { measureReliefMm } from './measureRelief';
import type { Region, RegionSamples } from './sampleRegion';
import { getQuantile, RollingWindow, sortMeasuredDepths } from './statistics';
import { FACE_LIMITS } from './thresholds';

/** A face fills the middle of the oval guide, seldom all of it. */
const GUIDE_FILL_SHARE = 0.65;

/** Nearer than the median, because a loose face box also holds background. */
const FACE_DISTANCE_QUANTILE = 0.3;

function hasFaceDetector(frame: DepthFrame): boolean {
  return frame.kind === 'truedepth';
}

function getGuideBounds({ width, height, rotationDegrees }: DepthFrame): Bounds {
  const scalePx = Math.min(width, height) * GUIDE_FILL_SHARE;
  const guide = getUprightSize({ ...FACE_GUIDE, rotationDegrees });
  return createCenteredBounds((guide.width * scalePx) / width, (guide.height * scalePx) / height);
}

function isCenterInView({ x, y, width, height }: Bounds): boolean {
  return [x + width / 2, y + height / 2].every(center => center > 0 && center < 1);
}

function computeAngularSize({ width, height, focalLengthPx }: DepthFrame, bounds: Bounds): number {
  const sizePx = Math.sqrt(bounds.width * width * bounds.height * height);
  return sizePx / (focalLengthPx ?? FACE_LIMITS.defaultFocalLengthShare * Math.max(width, height));
}

function isFlat(reliefMm: number): boolean {
  return reliefMm < FACE_LIMITS.minReliefMm;
}

function isImpossibleSize(sizeMm: number): boolean {
  return sizeMm < FACE_LIMITS.minSizeMm || sizeMm > FACE_LIMITS.maxSizeMm;
}

/** Without a face detector, a shape that is no face counts against the scene, not the sensor. */
function findGuideProblem(distanceMm: number, reliefMm: number): PositionReason | null {
  if (distanceMm < FACE_LIMITS.minGuidedDistanceMm) return 'too_close';
  if (isFlat(reliefMm)) return 'no_face';
  return distanceMm > FACE_LIMITS.maxGuidedDistanceMm ? 'too_far' : null;
}

/** Judges a front depth camera from the user's face. */
export class FaceAnalyzer extends DepthAnalyzer {
  private readonly noisesMm = new RollingWindow();
  private readonly reliefsMm = new RollingWindow();
  private readonly sizesMm = new RollingWindow();

  constructor() {
    super(FACE_LIMITS);
  }

  protected selectRegion(frame: DepthFrame): Region | PositionReason {
    if (!hasFaceDetector(frame)) return { shape: 'ellipse', bounds: getGuideBounds(frame) };
    const bounds = frame.faceBounds;
    if (bounds === null || !isCenterInView(bounds)) return 'no_face';
    const angularSize = computeAngularSize(frame, bounds);
    if (angularSize > FACE_LIMITS.maxAngularSize) return 'too_close';
    if (angularSize < FACE_LIMITS.minAngularSize) return 'too_far';
    return { shape: 'ellipse', bounds };
  }

  protected addGeometry(frame: DepthFrame, samples: RegionSamples, { bounds }: Region) {
    const distanceMm = getQuantile(sortMeasuredDepths(samples.depthsMm), FACE_DISTANCE_QUANTILE);
    const reliefMm = measureReliefMm(samples, bounds, distanceMm);
    const problem = hasFaceDetector(frame) ? null : findGuideProblem(distanceMm, reliefMm);
    if (problem !== null) return problem;

    this.distanceMm = distanceMm;
    this.noisesMm.addValue(samples.noiseShare * distanceMm);
    this.reliefsMm.addValue(reliefMm);
    // The oval guide has one size for every face, so it cannot check the scale.
    if (hasFaceDetector(frame))
      this.sizesMm.addValue(computeAngularSize(frame, bounds) * distanceMm);
    return null;
  }

  protected isNoisy(): boolean {
    return this.noisesMm.isFrequently(noiseMm => noiseMm > FACE_LIMITS.maxNoiseMm);
  }

  protected getGeometryFigures(): GeometryFigures {
    return { reliefMm: this.reliefsMm.getMedian(), faceSizeMm: this.sizesMm.getMedian() };
  }

  protected listGeometryChecks(): Check[] {
    return [
      // Never certain: a photograph of a face is flat too, and can be of any size.
      { reason: 'flat_face', isViolated: this.reliefsMm.isFrequently(isFlat) },
      {
        reason: 'wrong_scale',
        isViolated: this.sizesMm.isFrequently(isImpossibleSize),
        isCertain: this.sizesMm.isPermanently(isImpossibleSize),
      },
    ];
  }
}
