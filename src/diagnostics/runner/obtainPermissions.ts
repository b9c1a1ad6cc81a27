import type { TestKey } from '@probewise/core';

import type { PermissionKind } from '@/services/permissions/permissionService';
import { observeUntil, raceWithAbort } from '@/utils/async';

import type { Step } from './step';
import { recordVerdict, showPhase, waitForCommand, type StepRun } from './stepRun';

export function listPermissions(step: Step, testKeys: readonly TestKey[]): PermissionKind[] {
  return [...new Set(testKeys.flatMap(testKey => step.permissions?.[testKey] ?? []))];
}

/** Resolves to false when the user skips instead of granting `permission`. */
async function obtainPermission(
  run: StepRun,
  permission: PermissionKind,
  testKeys: readonly TestKey[]
): Promise<boolean> {
  const { getStatus, requestAccess } = run.services.permissions[permission];
  const status = await getStatus();
  if (status === 'granted') return true;

  if (status === 'undetermined') {
    showPhase(run, { kind: 'permission', permission, isDenied: false }, testKeys);
    if ((await waitForCommand(run, ['continue', 'skip'])) === 'skip') return false;
    if ((await raceWithAbort(requestAccess(), run.signal, 0)) === true) return true;
  }

  const refusedStatus = await getStatus();
  const waitForForeground = (signal: AbortSignal) =>
    observeUntil(run.services.lifecycle.subscribeToForeground, signal, isActive => isActive);
  showPhase(run, { kind: 'permission', permission, isDenied: true }, testKeys);
  // Settings can grant the permission, or reset it with "Ask every time", which needs a new request.
  do {
    if ((await waitForCommand(run, ['skip'], waitForForeground)) === 'skip') return false;
  } while ((await getStatus()) === refusedStatus);
  return obtainPermission(run, permission, testKeys);
}

/** Returns the tests that may run. The others are recorded as skipped. */
export async function obtainPermissions(
  run: StepRun,
  testKeys: readonly TestKey[]
): Promise<readonly TestKey[]> {
  let permittedKeys = testKeys;
  for (const permission of listPermissions(run.step, testKeys)) {
    const affectedKeys = testKeys.filter(key => run.step.permissions?.[key] === permission);
    if (await obtainPermission(run, permission, affectedKeys)) continue;

    for (const testKey of affectedKeys) {
      await recordVerdict(run, testKey, { status: 'skipped', reason: 'permission_denied' });
    }
    permittedKeys = permittedKeys.filter(key => !affectedKeys.includes(key));
  }
  return permittedKeys;
}
