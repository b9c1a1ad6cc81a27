import type { DepthFrame } from '@/services/depth/depthServices';

import type { Check, GeometryFigures } from './assessment';
import { DepthAnalyzer } from './DepthAnalyzer';
import { createCenteredBounds, listCellCenters, mapUprightPositions } from './frameGeometry';
import type { Region, RegionSamples } from './sampleRegion';
import { computeShare, getQuantile, sortMeasuredDepths } from './statistics';
import { REAR_LIMITS } from './thresholds';

export const JUDGED_EXTENT = 1 - 2 * REAR_LIMITS.marginShare;
const COVERAGE_MAP_SIZE = 16;

/** Judges a LiDAR or time-of-flight sensor that the user moves through a room. */
export class RearAnalyzer extends DepthAnalyzer {
  /** The first distance that each sample measured. */
  private readonly initialDepthsMm = new Uint16Array(REAR_LIMITS.gridSize ** 2);
  private motionShare = 0;
  private rotationDegrees = 0;

  constructor() {
    super(REAR_LIMITS);
  }

  /** A coarse, square, upright and row-major map of the view: 1 where it measured, 0 where not. */
  createCoverageMap(): string {
    const { gridSize } = REAR_LIMITS;
    const layout = { width: gridSize, height: gridSize, rotationDegrees: this.rotationDegrees };
    const centers = listCellCenters(COVERAGE_MAP_SIZE, JUDGED_EXTENT);
    const { columnOffsets, rowOffsets } = mapUprightPositions(layout, centers, centers);
    return rowOffsets
      .flatMap(rowOffset => columnOffsets.map(columnOffset => rowOffset + columnOffset))
      .map(cellIndex => Number(this.coverage.isCovered(cellIndex)))
      .join('');
  }

  protected selectRegion(): Region {
    return { shape: 'rectangle', bounds: createCenteredBounds(JUDGED_EXTENT, JUDGED_EXTENT) };
  }

  protected addGeometry(frame: DepthFrame, samples: RegionSamples): null {
    const sortedDepthsMm = sortMeasuredDepths(samples.depthsMm);
    const changedShare = computeShare(this.countChangedSamples(samples), sortedDepthsMm.length);
    this.motionShare = Math.max(this.motionShare, changedShare);
    this.distanceMm = getQuantile(sortedDepthsMm, 0.5);
    this.rotationDegrees = frame.rotationDegrees;
    return null;
  }

  protected isNoisy(): boolean {
    return this.noiseShares.isFrequently(share => share > REAR_LIMITS.maxNoiseShare);
  }

  protected getGeometryFigures(): GeometryFigures {
    return { motionShare: this.motionShare };
  }

  protected listGeometryChecks(): Check[] {
    return [{ reason: 'static_depth', isViolated: this.motionShare < REAR_LIMITS.minMotionShare }];
  }

  private countChangedSamples({ depthsMm, noiseShare }: RegionSamples): number {
    const { initialDepthsMm } = this;
    const { minChangeMm, minChangeShare, minChangeNoiseFactor } = REAR_LIMITS;
    const toleranceShare = Math.max(minChangeShare, minChangeNoiseFactor * noiseShare);
    const sampleCount = depthsMm.length;
    let changedCount = 0;
    for (let index = 0; index < sampleCount; index += 1) {
      const depthMm = depthsMm[index] ?? 0;
      const initialMm = initialDepthsMm[index] ?? 0;
      if (initialMm === 0) initialDepthsMm[index] = depthMm;
      if (initialMm === 0 || depthMm === 0) continue;
      const changeMm = depthMm > initialMm ? depthMm - initialMm : initialMm - depthMm;
      if (changeMm > minChangeMm && changeMm > toleranceShare * depthMm) changedCount += 1;
    }
    return changedCount;
  }
}
