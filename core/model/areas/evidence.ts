/**
 * What a reason says about the part. `adverse` readings are against it, and the surroundings do not
 * explain them. A `neutral` reason names a setting, the room or a measurement that settled nothing.
 */
export type ReasonEvidence = Record<string, 'adverse' | 'neutral'>;
