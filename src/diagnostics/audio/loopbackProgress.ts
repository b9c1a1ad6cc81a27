import type { StepContext } from '../runner/step';

import type { ToneAnalysis } from './detectTone';
import type { MicrophoneKey } from './microphones';
import type { AudioPart, ToneSource, TrialLog } from './trials';

export type LoopbackActivity =
  | { kind: 'idle' }
  | { kind: 'trial'; source: ToneSource; microphoneKey: MicrophoneKey }
  | { kind: 'tone'; source: ToneSource }
  | { kind: 'voice'; microphoneKey: MicrophoneKey }
  | { kind: 'playback'; source: ToneSource };

export interface PartLevel {
  part: AudioPart;
  /** In dB of full scale; -Infinity without a tone. */
  levelDb: number;
}

export interface LoopbackProgress {
  activity: LoopbackActivity;
  /** Of the latest recording; during a prompt, of the recording that shows the finding. */
  analysis: ToneAnalysis | undefined;
  /** During a prompt, of the part in question and its counterparts. */
  levels: readonly PartLevel[];
}

export const INITIAL_PROGRESS: LoopbackProgress = {
  activity: { kind: 'idle' },
  analysis: undefined,
  levels: [],
};

export interface LoopbackRun extends StepContext<LoopbackProgress>, TrialLog {
  updateProgress: (changes: Partial<LoopbackProgress>) => void;
}
