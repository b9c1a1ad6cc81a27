import type { StepContext } from '../runner/step';

import type { ToneAnalysis } from './detectTone';
import type { Microphone, MicrophoneKey } from './microphones';
import type { ToneSource, Trial } from './trials';

export type LoopbackActivity =
  | { kind: 'idle' }
  | { kind: 'trial'; source: ToneSource; microphoneKey: MicrophoneKey }
  | { kind: 'tone'; source: ToneSource }
  | { kind: 'voice'; microphoneKey: MicrophoneKey }
  | { kind: 'playback'; source: ToneSource };

export interface LoopbackProgress {
  activity: LoopbackActivity;
  /** Of the latest recording; during a prompt, of the best recording of the part in question. */
  analysis: ToneAnalysis | undefined;
}

export interface LoopbackRun extends StepContext<LoopbackProgress> {
  microphones: readonly Microphone[];
  trials: Trial[];
  updateProgress: (changes: Partial<LoopbackProgress>) => void;
}
