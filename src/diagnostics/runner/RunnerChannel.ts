import { createEmitter } from '@/utils/emitter';

import type { RunnerCommand, RunnerState } from './runnerState';

/** The second tap of a double tap must not answer the next test. */
const TAP_DEBOUNCE_MS = 350;

/** The link between a run and its screen: state and progress go out, commands and input come in. */
export class RunnerChannel {
  private state: RunnerState | null = null;
  private progress: unknown = null;
  private debounceStartTimeMs = -Infinity;
  private readonly changes = createEmitter();
  private readonly commands = createEmitter<RunnerCommand>();
  private readonly inputs = createEmitter<unknown>();

  /** Stops the timeout clock, for a dialog over the runner. */
  isPaused = false;

  readonly subscribeToChanges = this.changes.subscribe;
  readonly subscribeToCommands = this.commands.subscribe;
  readonly subscribeToInput = this.inputs.subscribe;
  readonly sendInput = this.inputs.emit;

  readonly getState = (): RunnerState | null => this.state;

  /** Kept apart from the state, so that a live view updates without the screen around it. */
  readonly getProgress = (): unknown => this.progress;

  readonly sendCommand = (command: RunnerCommand): void => {
    if (this.acceptTap()) this.commands.emit(command);
  };

  /** Like `sendInput`, for input that comes from a button. */
  readonly sendTap = (input: unknown): void => {
    if (this.acceptTap()) this.inputs.emit(input);
  };

  /** Like `sendTap`, for a button that is meant to be pressed in quick succession. */
  readonly sendRepeatableTap = (input: unknown): void => {
    this.debounceTaps();
    this.inputs.emit(input);
  };

  /** Ignores the taps of the next `TAP_DEBOUNCE_MS`. */
  debounceTaps(): void {
    this.debounceStartTimeMs = Date.now();
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
  }

  /** Also clears the progress, which belongs to the previous step. */
  replaceState(state: RunnerState | null): void {
    this.state = state;
    this.setProgress(null);
  }

  updateState(changes: Partial<RunnerState>): void {
    if (this.state === null) return;
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  setProgress(progress: unknown): void {
    this.progress = progress;
    this.changes.emit();
  }

  private acceptTap(): boolean {
    if (Math.abs(Date.now() - this.debounceStartTimeMs) < TAP_DEBOUNCE_MS) return false;
    this.debounceTaps();
    return true;
  }
}
