import type { Verdicts } from '../runner/verdict';

import type { ToneAnalysis } from './detectTone';
import type { MicrophoneKey } from './microphones';
import type { ToneSource } from './trials';

export type LoopbackActivity =
  | { kind: 'idle' }
  | { kind: 'trial'; source: ToneSource; microphoneKey: MicrophoneKey }
  /** No microphone heard any speaker, and the user is asked whether the tones were audible. */
  | { kind: 'question' }
  | { kind: 'tone'; source: ToneSource }
  | { kind: 'voice'; microphoneKey: MicrophoneKey }
  | { kind: 'playback'; source: ToneSource };

export interface LoopbackProgress {
  activity: LoopbackActivity;
  /** Of the latest recording; during a prompt, of the best recording of the part in question. */
  analysis: ToneAnalysis | undefined;
  /** The tests that have passed so far. */
  verdicts: Verdicts;
}

export interface LoopbackInput {
  wereTonesAudible: boolean;
}

export type UpdateProgress = (changes: Partial<LoopbackProgress>) => void;
