import { isAdverseReason, type TestKey } from '@probewise/core';

import type { PermissionKind, PermissionStatus } from '@/services/permissions/permissionService';
import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';

import { addCallTimeouts } from './addCallTimeouts';
import { getSkipReason } from './answers';
import { keepAdverseEvidence } from './keepAdverseEvidence';
import type { RunnerChannel } from './RunnerChannel';
import type { RunnerCommand, RunnerPhase } from './runnerState';
import type { RunResults } from './step';
import type { Evidence, FinalVerdict, ResultUpdate } from './verdict';

export interface RunOptions {
  sessionId: string;
  testKeys: readonly TestKey[];
  services: Services;
  channel: RunnerChannel;
  /** Aborts when the user leaves the runner. */
  signal: AbortSignal;
  saveResult: (update: ResultUpdate) => Promise<void>;
}

/** The state that the steps of one run share. */
export class CheckupRun {
  readonly sessionId: string;
  readonly testKeys: readonly TestKey[];
  readonly services: Services;
  readonly channel: RunnerChannel;
  readonly signal: AbortSignal;
  /** The status that each permission had after the user refused it in this run. */
  readonly refusedStatuses = new Map<PermissionKind, PermissionStatus>();
  results: RunResults = {};
  /** Settles when the results so far have been written. */
  pendingWrites: Promise<unknown> = Promise.resolve();
  private readonly adverseEvidence = new Map<TestKey, Evidence>();

  constructor(private readonly options: RunOptions) {
    this.sessionId = options.sessionId;
    this.testKeys = options.testKeys;
    this.services = addCallTimeouts(options.services);
    this.channel = options.channel;
    this.signal = options.signal;
  }

  readonly isCovered = (): boolean =>
    this.channel.isPaused || !this.services.lifecycle.isForeground();

  listPendingKeys(testKeys = this.testKeys): TestKey[] {
    return testKeys.filter(testKey => this.results[testKey] === undefined);
  }

  /** Keeps adverse readings for the result, so that a retry or a change of scene hides none. */
  retainEvidence(testKey: TestKey, evidence: Evidence): void {
    if (isAdverseReason(getSkipReason(evidence))) this.adverseEvidence.set(testKey, evidence);
  }

  /** For a `reason` that later readings have disproved. */
  discardEvidence(testKey: TestKey, reason: Evidence['reason']): void {
    if (this.adverseEvidence.get(testKey)?.reason === reason) this.adverseEvidence.delete(testKey);
  }

  recordVerdict(testKey: TestKey, verdict: FinalVerdict): void {
    const { status, reason, measured, method = status === 'skipped' ? 'manual' : 'auto' } = verdict;
    const update = keepAdverseEvidence(
      { testKey, outcome: status, method, reason, measured },
      this.adverseEvidence.get(testKey)
    );
    this.saveResult(update);
    this.setResults({ ...this.results, [testKey]: update });
  }

  /** Saves the adverse readings of the tests that an exit leaves pending, for their resumption. */
  savePendingEvidence(): void {
    for (const [testKey, { reason, measured }] of this.adverseEvidence) {
      if (this.results[testKey] !== undefined) continue;
      this.saveResult({ testKey, outcome: 'pending', method: 'auto', reason, measured });
    }
  }

  /** Makes `testKeys` pending in this run. Their saved results stay until others replace them. */
  resetResults(testKeys: readonly TestKey[]): void {
    const updates = Object.values(this.results).filter(
      ({ testKey }) => !testKeys.includes(testKey)
    );
    this.setResults(Object.fromEntries(updates.map(update => [update.testKey, update])));
  }

  showPhase(phase: RunnerPhase, activeTestKeys: readonly TestKey[]): void {
    if (!this.signal.aborted) this.channel.updateState({ phase, activeTestKeys });
  }

  /** Resolves to the first of `commands` that the user sends, or to null when `signal` aborts. */
  waitForCommand(commands: readonly RunnerCommand[], signal = this.signal) {
    return observeUntil(this.channel.subscribeToCommands, signal, command =>
      commands.includes(command)
    );
  }

  private saveResult(update: ResultUpdate): void {
    this.pendingWrites = Promise.all([this.pendingWrites, this.options.saveResult(update)]);
  }

  private setResults(results: RunResults): void {
    this.results = results;
    this.channel.updateState({ results });
  }
}
