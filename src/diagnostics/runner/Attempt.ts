import type { TestKey } from '@probewise/core';

import { applyAnswer, applySkip, listAnswers, type Answer } from './answers';
import type { CheckupRun } from './CheckupRun';
import { getTimeoutSec, startCountdown } from './countdown';
import type { RunnerCommand } from './runnerState';
import type { Step } from './step';
import { StimulusPlayer } from './StimulusPlayer';
import { APP_ERROR_PROMPT, isFinalVerdict, type Prompt, type Verdict } from './verdict';

function canShareAnswer(prompt: Prompt): boolean {
  if (prompt.status === 'permission') return true;
  return prompt.status !== 'question' && prompt.isPartSpecific !== true;
}

/**
 * One run of a step's procedure. It takes the procedure's verdicts, the user's commands and the
 * timeout, shows the phase that follows from them, and records the results. `signal` aborts when
 * every test has a result, on retry and on exit.
 */
export class Attempt {
  readonly signal: AbortSignal;
  readonly stimulusPlayer: StimulusPlayer;
  private readonly controller = new AbortController();
  private readonly testControllers: Map<TestKey, AbortController>;
  private readonly countdown: ReturnType<typeof startCountdown>;
  /** In the order of reporting, which is also the order of asking. */
  private readonly prompts = new Map<TestKey, Prompt>();
  private readonly provisionalVerdicts = new Map<TestKey, Verdict>();
  private isMeasuring = false;
  private untimedWaitCount = 0;
  private shownPhaseKey = '';

  constructor(
    private readonly run: CheckupRun,
    private readonly step: Step,
    private readonly testKeys: readonly TestKey[]
  ) {
    const { channel, services } = run;
    this.signal = AbortSignal.any([run.signal, this.controller.signal]);
    this.testControllers = new Map(testKeys.map(testKey => [testKey, new AbortController()]));
    this.stimulusPlayer = new StimulusPlayer(services.lifecycle, {
      onPlayed: () => this.showPhase(),
      onError: error => this.reportError(error, this.findShownPrompt()?.testKeys ?? []),
    });
    this.countdown = startCountdown({
      isPaused: () => this.isClockPaused(),
      onChange: remainingSec => {
        channel.updateState({ remainingSec });
        if (remainingSec === 0) this.applyProvisionalVerdicts(this.listActiveKeys());
      },
    });
    const cleanups = [
      channel.subscribeToCommands(command => this.handleCommand(command)),
      services.lifecycle.subscribeToForeground(this.stimulusPlayer.restartPlayback),
      this.countdown.stopCountdown,
      () => this.stimulusPlayer.setStimulus(undefined),
      () => this.testControllers.forEach(controller => controller.abort()),
    ];
    for (const cleanup of cleanups) this.signal.addEventListener('abort', cleanup);
    this.updatePhase();
  }

  readonly getTestSignal = (testKey: TestKey): AbortSignal =>
    this.testControllers.get(testKey)?.signal ?? this.signal;

  readonly reportVerdict = (testKey: TestKey, verdict: Verdict): void => {
    // A tap that was aimed at this test's prompt must not answer the next test.
    if (isFinalVerdict(verdict) && this.prompts.has(testKey)) this.run.channel.debounceTaps();
    this.applyVerdicts([testKey], () => verdict);
  };

  readonly reportProvisionalVerdict = (testKey: TestKey, verdict: Verdict): void => {
    this.provisionalVerdicts.set(testKey, verdict);
    if (this.prompts.has(testKey) && !isFinalVerdict(verdict)) this.reportVerdict(testKey, verdict);
  };

  readonly withdrawPrompt = (testKey: TestKey): void => {
    this.run.discardEvidence(testKey, this.prompts.get(testKey)?.reason);
    if (this.prompts.delete(testKey)) this.updatePhase();
  };

  readonly waitUntimed = <Result>(promise: Promise<Result>): Promise<Result> => {
    this.untimedWaitCount += 1;
    return promise.finally(() => (this.untimedWaitCount -= 1));
  };

  startMeasuring(): void {
    this.isMeasuring = true;
    this.updatePhase();
  }

  applyProvisionalVerdicts(testKeys: readonly TestKey[]): void {
    this.applyVerdicts(
      testKeys.filter(testKey => !this.prompts.has(testKey)),
      testKey => this.provisionalVerdicts.get(testKey) ?? APP_ERROR_PROMPT
    );
  }

  reportError(error: unknown, testKeys: readonly TestKey[]): void {
    this.run.services.crashReporter.reportError(error, `step ${this.step.id}`);
    this.applyVerdicts(testKeys, () => APP_ERROR_PROMPT);
  }

  private isClockPaused(): boolean {
    const isWaitingForUser = this.untimedWaitCount > 0 || this.findShownPrompt() !== null;
    return !this.isMeasuring || isWaitingForUser || this.run.isCovered();
  }

  private listActiveKeys(): TestKey[] {
    const pendingKeys = this.run.listPendingKeys(this.testKeys);
    return this.step.isSequential === true ? pendingKeys.slice(0, 1) : pendingKeys;
  }

  /** The first prompt of an active test, and the tests that its answer applies to. */
  private findShownPrompt(): { prompt: Prompt; testKeys: TestKey[] } | null {
    const activeKeys = this.listActiveKeys();
    const entries = [...this.prompts];
    const [firstKey, prompt] = entries.find(([testKey]) => activeKeys.includes(testKey)) ?? [];
    if (firstKey === undefined || prompt === undefined) return null;
    if (!canShareAnswer(prompt)) return { prompt, testKeys: [firstKey] };

    const testKeys = entries
      .filter(([, other]) => canShareAnswer(other) && other.reason === prompt.reason)
      .map(([testKey]) => testKey);
    return { prompt, testKeys };
  }

  private handleCommand(command: RunnerCommand): void {
    const shown = this.findShownPrompt();
    if (shown === null) {
      if (command !== 'skip') return;
      const getVerdict = (testKey: TestKey) => applySkip(this.provisionalVerdicts.get(testKey));
      this.applyVerdicts(this.listActiveKeys(), getVerdict);
    } else if (command === 'retry') {
      this.controller.abort();
    } else if (command === 'replay') {
      this.stimulusPlayer.restartPlayback();
    } else if (this.findAnswer(shown.prompt, command) !== undefined) {
      // A blocked test that shares the prompt of a suspect one is skipped when that one is failed.
      this.applyVerdicts(shown.testKeys, testKey => {
        const prompt = this.prompts.get(testKey) ?? shown.prompt;
        return applyAnswer(prompt, this.findAnswer(prompt, command) ?? 'skip');
      });
    }
  }

  private findAnswer(prompt: Prompt, command: RunnerCommand): Answer | undefined {
    return listAnswers(prompt, this.stimulusPlayer.hasPlayed).find(answer => answer === command);
  }

  private applyVerdicts(testKeys: readonly TestKey[], getVerdict: (testKey: TestKey) => Verdict) {
    if (this.signal.aborted) return;
    const pendingKeys = this.run.listPendingKeys(this.testKeys);
    for (const testKey of testKeys.filter(key => pendingKeys.includes(key))) {
      const verdict = getVerdict(testKey);
      if (isFinalVerdict(verdict)) {
        this.prompts.delete(testKey);
        this.run.recordVerdict(testKey, verdict);
        // The procedure goes on to its next test only when the stimulus has released the hardware.
        void this.stimulusPlayer.playback.then(() => this.testControllers.get(testKey)?.abort());
      } else {
        this.prompts.set(testKey, verdict);
        this.run.retainEvidence(testKey, verdict);
      }
    }
    this.updatePhase();
  }

  /** New measurements alone keep the phase, so a prompt is neither redrawn nor announced again. */
  private updatePhase(): void {
    if (this.listActiveKeys().length === 0) this.controller.abort();
    if (this.signal.aborted) return;

    const { prompt, testKeys = this.listActiveKeys() } = this.findShownPrompt() ?? {};
    const phaseKey = [prompt?.status ?? this.isMeasuring, prompt?.reason, ...testKeys].join();
    if (phaseKey === this.shownPhaseKey) return;
    this.shownPhaseKey = phaseKey;
    this.stimulusPlayer.setStimulus(
      prompt?.status === 'question' ? prompt.playStimulus : undefined
    );
    this.countdown.resetCountdown(getTimeoutSec(testKeys));
    this.showPhase();
  }

  private showPhase(): void {
    const { prompt, testKeys = this.listActiveKeys() } = this.findShownPrompt() ?? {};
    if (prompt === undefined) {
      this.run.showPhase({ kind: this.isMeasuring ? 'measuring' : 'starting' }, testKeys);
      return;
    }
    const answers = listAnswers(prompt, this.stimulusPlayer.hasPlayed);
    const faultTestKeys = testKeys.filter(key => this.prompts.get(key)?.status === 'suspect');
    this.run.showPhase({ kind: 'prompt', prompt, answers, faultTestKeys }, testKeys);
  }
}
