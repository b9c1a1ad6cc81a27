import { CAMERA_LIMITS, type Measured } from '@probewise/core';

import type { LensDescriptor } from '@/services/camera/cameraServices';
import { computeQuantile, roundToTenth } from '@/utils/math';

import { analyzeFrame, type FrameAnalysis, type LumaFrame, type Region } from './analyzeFrame';
import { LineAnalyzer, WINDOW_FRAME_COUNT } from './LineAnalyzer';
import { LINE_DIRECTIONS } from './lineLayout';
import { measureBlurPercent } from './measureBlur';
import { SpotAnalyzer } from './SpotAnalyzer';

export type PictureProblem =
  | NonNullable<FrameAnalysis['problem']>
  | 'picture_missing'
  | 'picture_band'
  | 'picture_stripes'
  | 'picture_blurred'
  | 'picture_spot';

export interface PictureAssessment {
  /** Null for a pass. */
  reason: PictureProblem | 'too_few_frames' | null;
  /** Where the band, the stripes or the spot are. */
  regions: readonly Region[];
  measured: Measured;
}

/** Judges the frames of one lens. The scene can cause each of its findings, so it never fails a lens. */
export class PictureAnalyzer {
  private frameCount = 0;
  private lastFrame: LumaFrame | null = null;
  private lastAnalysis: FrameAnalysis | null = null;
  private recentProblems: FrameAnalysis['problem'][] = [];
  private lineAnalyzers: LineAnalyzer[] | null = null;
  private spotAnalyzer: SpotAnalyzer | null = null;
  /** Of the latest frames that showed a live scene. */
  private blurPercents: number[] = [];
  /** The lowest median of a full `blurPercents`, until one is within the limit. */
  private blurPercent = Infinity;

  constructor(private readonly facing: LensDescriptor['facing']) {}

  /** How many different views the lens has shown. */
  get viewCount(): number {
    return this.spotAnalyzer?.viewCount ?? 0;
  }

  addFrame(frame: LumaFrame): void {
    const analysis = analyzeFrame(frame, this.lastFrame);
    this.frameCount += 1;
    this.lastFrame = frame;
    this.lastAnalysis = analysis;
    this.recentProblems = [...this.recentProblems, analysis.problem].slice(-WINDOW_FRAME_COUNT);
    if (analysis.problem !== null) return;

    this.lineAnalyzers ??= LINE_DIRECTIONS.map(direction => new LineAnalyzer(frame, direction));
    for (const lineAnalyzer of this.lineAnalyzers) lineAnalyzer.addFrame(frame);
    this.spotAnalyzer ??= new SpotAnalyzer(analysis.blocks);
    this.spotAnalyzer.addFrame(analysis.blocks);
    if (this.blurPercent > CAMERA_LIMITS.maxBlurPercent) this.addBlur(measureBlurPercent(frame));
  }

  getAssessment(): PictureAssessment {
    const measured: Measured = { pictureCount: this.frameCount };
    const createAssessment = (reason: PictureAssessment['reason'], regions: Region[] = []) => ({
      reason,
      regions,
      measured,
    });
    if (this.lastAnalysis === null) return createAssessment('picture_missing');

    const { brightnessPercent, detail } = this.lastAnalysis;
    measured.pictureBrightnessPercent = Math.floor(brightnessPercent);
    measured.pictureDetail = roundToTenth(detail, Math.floor);
    const problems = this.recentProblems.filter(problem => problem !== null);
    const isMostlyLive = problems.length < WINDOW_FRAME_COUNT / 2;
    if (!isMostlyLive || this.blurPercents.length < WINDOW_FRAME_COUNT) {
      return createAssessment(problems.at(-1) ?? 'too_few_frames');
    }

    const lineDefects = this.lineAnalyzers?.map(analyzer => analyzer.findDefects()) ?? [];
    const bands = lineDefects.flatMap(defects => defects.bands);
    if (bands.length > 0) return createAssessment('picture_band', bands);
    const stripes = lineDefects.flatMap(defects => defects.stripes);
    if (stripes.length > 0) return createAssessment('picture_stripes', stripes);

    measured.pictureBlurPercent = this.blurPercent;
    if (this.blurPercent > CAMERA_LIMITS.maxBlurPercent) return createAssessment('picture_blurred');

    // The user's eyes and hair stay in place in a front lens's picture, as a spot would.
    if (this.facing === 'front' || this.spotAnalyzer === null) return createAssessment(null);
    const spot = this.spotAnalyzer.findDarkestSpot(CAMERA_LIMITS.maxSpotDarknessPercent);
    if (spot === null) return createAssessment(null);
    measured.spotDarknessPercent = Math.ceil(spot.darknessPercent);
    return createAssessment('picture_spot', [spot.region]);
  }

  private addBlur(blurPercent: number): void {
    this.blurPercents = [...this.blurPercents, blurPercent].slice(-WINDOW_FRAME_COUNT);
    if (this.blurPercents.length < WINDOW_FRAME_COUNT) return;
    const median = computeQuantile(this.blurPercents, 0.5);
    this.blurPercent = Math.min(this.blurPercent, roundToTenth(median));
  }
}
