import type { ComponentKey, TestKey } from '@probewise/core';

import type { PermissionKind } from '@/services/permissions/permissionService';
import type { Services } from '@/services/services';
import type { Subscribe } from '@/utils/emitter';

import type { Verdict, Verdicts } from './verdict';

export interface StepContext<Progress = never, Input = never> {
  services: Services;
  /** The tests to measure in this attempt. A retest requests a single one. */
  testKeys: readonly TestKey[];
  /**
   * Aborts on timeout, skip and exit. The procedure then releases the hardware and returns what it
   * has measured so far.
   */
  signal: AbortSignal;
  reportProgress: (progress: Progress) => void;
  subscribeToInput: Subscribe<Input>;
  /** Stops the timeout clock until `promise` settles, for waits that depend on the user. */
  waitUntimed: <Result>(promise: Promise<Result>) => Promise<Result>;
}

export type TestPermissions = Partial<Record<TestKey, PermissionKind>>;

/** One screen of the checkup, and the procedure that measures its tests. */
export interface Step<Progress = unknown, Input = unknown> {
  id: string;
  testKeys: readonly TestKey[];
  /** Requests one test per attempt, each with its own timeout, while the view stays mounted. */
  isSequential?: boolean;
  permissions?: TestPermissions;
  /**
   * Starts slow hardware at the beginning of the run, if the step's permissions are already
   * granted. `signal` aborts when the step ends.
   */
  startWarmUp?(services: Services, signal: AbortSignal): Promise<void>;
  runProcedure(context: StepContext<Progress, Input>): Promise<Verdicts>;
}

/** A test that needs no person. All of them run concurrently in the first step. */
export interface AutomaticCheck {
  testKey: TestKey;
  permission?: PermissionKind;
  runCheck: (services: Services, signal: AbortSignal) => Promise<Verdict>;
}

/**
 * Whether the system lists a component; null when no API can tell. A probe never shows a dialog,
 * and a denied permission or a radio that is switched off never makes it false.
 */
export type ComponentProbe = (services: Services) => Promise<boolean | null>;

export interface DiagnosticArea {
  steps: readonly Step[];
  automaticChecks?: readonly AutomaticCheck[];
  /** A component without a probe is present, unless the model is known to lack it. */
  probes: Partial<Record<ComponentKey, ComponentProbe>>;
}
