import type { Lifecycle } from '@/services/system/systemServices';

import type { QuestionPrompt } from './verdict';

interface StimulusListeners {
  onPlayed: () => void;
  onError: (error: unknown) => void;
}

/** Plays the stimulus of the question on screen. A playback starts after the previous one has ended. */
export class StimulusPlayer {
  /** Whether the current stimulus has played to its end at least once. */
  hasPlayed = false;
  /** Settles when the latest playback has released the hardware. */
  playback: Promise<void> = Promise.resolve();
  private playStimulus: QuestionPrompt['playStimulus'];
  private controller = new AbortController();

  constructor(
    private readonly lifecycle: Lifecycle,
    private readonly listeners: StimulusListeners
  ) {}

  /** Undefined stops the playback. */
  setStimulus(playStimulus: QuestionPrompt['playStimulus']): void {
    this.playStimulus = playStimulus;
    this.hasPlayed = false;
    this.restartPlayback();
  }

  /** In the background, where the system takes the hardware away, this only stops the playback. */
  readonly restartPlayback = (): void => {
    this.controller.abort();
    const { playStimulus } = this;
    if (playStimulus === undefined || !this.lifecycle.isForeground()) return;

    this.controller = new AbortController();
    const { signal } = this.controller;
    this.playback = this.playback
      .then(() => (signal.aborted ? undefined : playStimulus(signal)))
      .then(() => {
        if (signal.aborted) return;
        this.hasPlayed = true;
        this.listeners.onPlayed();
      }, this.listeners.onError);
  };
}
