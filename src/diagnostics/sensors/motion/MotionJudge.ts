import { isAdverseReason, type Reason } from '@probewise/core';

import type { MotionSample } from '@/services/sensors/sensorsServices';

import type { Verdict } from '../../runner/verdict';
import { SILENT_SENSOR_VERDICT } from '../sensorAccess';
import { AXES } from '../vector';

import { createObstacle, judgeMotion, type MotionAssessment } from './judgeMotion';
import { appendSample, mapSensors, type MotionSamples, type MotionSensor } from './motionSamples';

/** Three quarters of a figure of eight; a shorter arc can hide an offset or a wrong scale. */
const MIN_PASS_DURATION_MS = 3400;

/** A whole figure of eight. */
export const MEASUREMENT_DURATION_MS = 4500;

/** 10 s at 20 Hz. */
const MAX_SAMPLE_COUNT = 200;

/** A longer gap between samples means that the app was suspended, which does not count. */
const MAX_SAMPLE_GAP_MS = 300;

export type MotionInstruction = 'drawFigureOfEight' | 'tiltFurther' | 'repeatSlowly';

/** A verdict against the sensor, or a pass that rests on one against the accelerometer. */
function isFinding(verdict: Verdict): boolean {
  return isAdverseReason(verdict.reason) || verdict.reason === 'turn_rate_unchecked';
}

/** What stands for `verdict` while a further measurement can still change it. */
function createProvisionalVerdict(verdict: Verdict): Verdict {
  if (verdict.status === 'suspect' || verdict.status === 'blocked')
    return { ...verdict, isLive: true };
  const { reason, measured } = verdict;
  return reason === 'motion_axis_dead'
    ? { status: 'suspect', reason, measured, isLive: true, isPartSpecific: true }
    : verdict;
}

/**
 * Divides the live samples into measurements. A clean pass needs one measurement. A finding is
 * confirmed when the previous measurement also had one for that sensor.
 */
export class MotionJudge {
  instruction: MotionInstruction = 'drawFigureOfEight';
  readonly confirmedVerdicts = new Map<MotionSensor, Verdict>();
  /** Those of a confirmed sensor stay as they were when it was confirmed. */
  readonly spanFractions = mapSensors(() => AXES.map(() => 0));
  /** The verdicts of the latest complete measurement. */
  private latestVerdicts: Partial<MotionAssessment['verdicts']> = {};
  private samples: MotionSamples = mapSensors(() => []);
  private readonly reportingSensors = new Set<MotionSensor>();
  private previousFindingSensors: readonly MotionSensor[] = [];
  private hasMoved = false;
  /** Counts from the measurement's first movement or, until then, its first finding. */
  private durationMs: number | null = null;
  private lastSampleTimeMs = Date.now();

  constructor(private readonly testedSensors: readonly MotionSensor[]) {}

  addSample(sensor: MotionSensor, sample: MotionSample): void {
    const samples = this.samples[sensor];
    appendSample(samples, sample);
    if (samples.length > MAX_SAMPLE_COUNT) samples.shift();
    if (samples.length > 0) this.reportingSensors.add(sensor);

    const elapsedMs = Math.min(Date.now() - this.lastSampleTimeMs, MAX_SAMPLE_GAP_MS);
    this.lastSampleTimeMs = Date.now();
    if (this.durationMs !== null) this.durationMs += elapsedMs;
  }

  getLatestSample(sensor: MotionSensor): MotionSample | undefined {
    return this.samples[sensor].at(-1);
  }

  /** The verdict that holds if the time runs out now. */
  getVerdict(sensor: MotionSensor): Verdict {
    if (!this.reportingSensors.has(sensor)) return SILENT_SENSOR_VERDICT;
    const latestVerdict = this.latestVerdicts[sensor] ?? createObstacle(sensor, 'motion_too_small');
    return this.confirmedVerdicts.get(sensor) ?? createProvisionalVerdict(latestVerdict);
  }

  /** Updates the verdicts and the instruction from the samples so far. */
  judgeSamples(): void {
    const { verdicts, axes, hasMoved } = judgeMotion(this.samples);
    const pendingSensors = this.listPendingSensors();
    for (const sensor of pendingSensors) {
      this.spanFractions[sensor] = axes[sensor]?.spanFractions ?? this.spanFractions[sensor];
    }
    if (hasMoved && !this.hasMoved) this.durationMs = 0;
    this.hasMoved ||= hasMoved;
    if (pendingSensors.some(sensor => isFinding(verdicts[sensor]))) this.durationMs ??= 0;
    const durationMs = this.durationMs ?? 0;

    for (const sensor of pendingSensors) {
      const verdict = verdicts[sensor];
      const isCleanPass = this.hasMoved && verdict.status === 'pass' && !isFinding(verdict);
      // Only a whole measurement overturns a finding.
      const minDurationMs = this.previousFindingSensors.includes(sensor)
        ? MEASUREMENT_DURATION_MS
        : MIN_PASS_DURATION_MS;
      if (isCleanPass && durationMs >= minDurationMs) this.confirmedVerdicts.set(sensor, verdict);
    }
    if (durationMs >= MEASUREMENT_DURATION_MS) this.completeMeasurement(verdicts);
  }

  private listPendingSensors(): MotionSensor[] {
    return this.testedSensors.filter(sensor => !this.confirmedVerdicts.has(sensor));
  }

  /** A gesture that was only too small keeps its samples, so that further movement adds to them. */
  private completeMeasurement(verdicts: MotionAssessment['verdicts']): void {
    const pendingSensors = this.listPendingSensors();
    const hasReason = (reason: Reason) =>
      pendingSensors.some(sensor => verdicts[sensor].reason === reason);
    const findingSensors = pendingSensors.filter(sensor => isFinding(verdicts[sensor]));
    this.latestVerdicts = verdicts;
    if (findingSensors.length === 0 && !hasReason('motion_too_fast')) {
      if (hasReason('motion_too_small')) this.instruction = 'tiltFurther';
      return;
    }

    for (const sensor of findingSensors) {
      if (this.previousFindingSensors.includes(sensor))
        this.confirmedVerdicts.set(sensor, verdicts[sensor]);
    }
    this.previousFindingSensors = findingSensors;
    this.instruction = 'repeatSlowly';
    this.samples = mapSensors(() => []);
    this.hasMoved = false;
    this.durationMs = null;
  }
}
