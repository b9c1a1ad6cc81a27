import type { TestKey } from '../model/catalog';

/** Every template below may interpolate the fields of the result's `measured`. */
export interface TestTexts {
  name: string;
  /** What the test does, in one line. */
  description: string;
  /** The summary of an automatic pass. */
  passed?: string;
  /** The summaries of the answers to the manual prompt. */
  passedManually?: string;
  failedManually?: string;
  /** The summary of a failure by timeout. */
  timedOut?: string;
  /** What a pass does not prove. */
  limitation?: string;
  /** What a fault in this part affects. */
  affects?: string;
}

export interface ReasonTexts {
  summary: string;
  /** What it means, or what to do about it. */
  advice: string;
  /** Labels for the skip and failure buttons of a test that this reason blocks. */
  skipLabel?: string;
  failLabel?: string;
}

export interface MeasurementTexts {
  label: string;
  /** A template around `{{value}}`, for the unit. */
  value?: string;
  /** The words for each value of an enumerated field. */
  options?: Record<string, string>;
  /** The range that passes. */
  limit?: string;
}

/** The result texts of one area: an entry for each of its reasons and measurement fields. */
export interface AreaTexts<Reasons, Measurements> {
  tests: Partial<Record<TestKey, TestTexts>>;
  reasons: Record<keyof Reasons, ReasonTexts>;
  /** Null for a field without a row of its own: a limit, or the data of a drawing. */
  measurements: Record<keyof Measurements, MeasurementTexts | null>;
}
