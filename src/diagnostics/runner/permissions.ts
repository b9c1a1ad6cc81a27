import type { TestKey } from '@probewise/core';

import { PERMISSION_KINDS, type PermissionKind } from '@/services/permissions/permissionService';
import { observeUntil } from '@/utils/async';

import type { Attempt } from './Attempt';
import type { CheckupRun } from './CheckupRun';

const TEST_KEYS_BY_PERMISSION: Record<PermissionKind, readonly TestKey[]> = {
  camera: [
    'camera_main',
    'camera_ultrawide',
    'camera_telephoto',
    'camera_front',
    'camera_extra',
    'autofocus',
    'flash',
    'depth_sensor',
    'face_mapping',
  ],
  microphone: [
    'loudspeaker',
    'earpiece',
    'microphone_bottom',
    'microphone_front',
    'microphone_back',
    'microphone_extra',
  ],
  location: ['gps'],
  bluetooth: ['bluetooth'],
  motion: ['barometer'],
  nearbyDevices: ['ultra_wideband'],
};

/** A person can judge these when their permission is denied. */
const PERMISSION_OPTIONAL_KEYS: readonly TestKey[] = ['loudspeaker'];

function listDependentKeys(permission: PermissionKind, testKeys: readonly TestKey[]): TestKey[] {
  return testKeys.filter(testKey => TEST_KEYS_BY_PERMISSION[permission].includes(testKey));
}

export function listPermissions(testKeys: readonly TestKey[]): PermissionKind[] {
  return PERMISSION_KINDS.filter(kind => listDependentKeys(kind, testKeys).length > 0);
}

/** Shows the system dialog. After one refusal Android still reports `undetermined`, so the run keeps it. */
export async function requestPermission(run: CheckupRun, permission: PermissionKind) {
  const { getStatus, requestAccess } = run.services.permissions[permission];
  if (!(await requestAccess())) run.refusedStatuses.set(permission, await getStatus());
}

/** Resolves when `permission` is granted, or when the tests that need it have been skipped. */
async function obtainPermission(
  run: CheckupRun,
  attempt: Attempt,
  permission: PermissionKind,
  testKeys: readonly TestKey[]
): Promise<void> {
  const { lifecycle, permissions } = run.services;
  const reason = 'permission_denied';
  const withdrawPrompts = () => testKeys.forEach(attempt.withdrawPrompt);
  for (;;) {
    const status = await permissions[permission].getStatus();
    withdrawPrompts();
    const isDenied = status === 'denied' || status === run.refusedStatuses.get(permission);
    const listBlockedKeys = (keys: readonly TestKey[]) =>
      listDependentKeys(permission, keys).filter(
        key => !isDenied || !PERMISSION_OPTIONAL_KEYS.includes(key)
      );
    const blockedKeys = listBlockedKeys(run.listPendingKeys(testKeys));
    const [firstKey] = blockedKeys;
    if (status === 'granted' || firstKey === undefined) return;

    for (const testKey of blockedKeys) {
      attempt.reportVerdict(testKey, { status: 'permission', reason, permission, isDenied });
    }
    const signal = attempt.getTestSignal(firstKey);
    // Settings can grant the permission, or reset it with "Ask every time", which needs a new request.
    await (isDenied
      ? observeUntil(lifecycle.subscribeToForeground, signal, isForeground => isForeground)
      : run.waitForCommand(['continue'], signal));

    if (run.results[firstKey] !== undefined) {
      // One skip answers for every test of the run that needs the permission.
      for (const testKey of listBlockedKeys(run.listPendingKeys())) {
        run.recordVerdict(testKey, { status: 'skipped', reason });
      }
    }
    if (signal.aborted) return;
    if (isDenied) continue;
    withdrawPrompts();
    await requestPermission(run, permission);
  }
}

export async function obtainPermissions(
  run: CheckupRun,
  attempt: Attempt,
  testKeys: readonly TestKey[]
): Promise<void> {
  for (const permission of listPermissions(testKeys)) {
    await obtainPermission(run, attempt, permission, testKeys);
  }
}
