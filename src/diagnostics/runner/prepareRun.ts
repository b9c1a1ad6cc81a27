import type { PermissionKind } from '@/services/permissions/permissionService';
import { raceWithAbort, raceWithTimeout } from '@/utils/async';

import { readKnownComponents } from '../capabilities/knownComponents';

import {
  ACCESSORIES,
  ACCESSORY_DEFINITIONS,
  type Accessory,
  type AccessoryInput,
  type AccessoryRow,
} from './accessories';
import type { CheckupRun } from './CheckupRun';
import { listPermissions, requestPermission } from './permissions';
import type { PreparationPhase } from './runnerState';

const READ_TIMEOUT_MS = 1500;

/** Null when `read` rejects or is slow. The test that needs the value reads it again, and says so. */
function readOptional<Value>(run: CheckupRun, read: Promise<Value>): Promise<Value | null> {
  return raceWithTimeout(read, READ_TIMEOUT_MS).catch((error: unknown) => {
    run.services.crashReporter.reportError(error, 'preparation');
    return null;
  });
}

function listAccessoryKeys(run: CheckupRun, accessory: Accessory) {
  return run
    .listPendingKeys()
    .filter(key => ACCESSORY_DEFINITIONS[accessory].testKeys.includes(key));
}

async function createAccessoryRow(run: CheckupRun, accessory: Accessory): Promise<AccessoryRow> {
  const { detectAccessory, unlistedComponent } = ACCESSORY_DEFINITIONS[accessory];
  const [isDetected = null, knownComponents] = await Promise.all([
    detectAccessory && readOptional(run, detectAccessory(run.services)),
    readOptional(run, readKnownComponents(run.services.device)),
  ]);
  return {
    accessory,
    isDetected,
    answer: isDetected === false ? 'missing' : 'atHand',
    canPartBeAbsent:
      unlistedComponent !== undefined && knownComponents?.[unlistedComponent] !== true,
  };
}

async function listDuePermissions(run: CheckupRun): Promise<PermissionKind[]> {
  const permissions = listPermissions(run.listPendingKeys());
  const statuses = await Promise.all(
    permissions.map(kind => readOptional(run, run.services.permissions[kind].getStatus()))
  );
  return permissions.filter((_, index) => statuses[index] === 'undetermined');
}

function recordAccessoryAnswer(run: CheckupRun, { accessory, answer }: AccessoryRow): void {
  if (answer === 'atHand') return;
  for (const testKey of listAccessoryKeys(run, accessory)) {
    run.recordVerdict(
      testKey,
      answer === 'missing'
        ? { status: 'skipped', reason: ACCESSORY_DEFINITIONS[accessory].missingReason }
        : { status: 'unsupported', method: 'manual', reason: 'declared_absent' }
    );
  }
}

/** Asks once which accessories are at hand, and then for the permissions that the run needs. */
export async function prepareRun(
  run: CheckupRun,
  showPhase: (phase: PreparationPhase) => void
): Promise<void> {
  const neededAccessories = ACCESSORIES.filter(name => listAccessoryKeys(run, name).length > 0);
  const [initialRows, permissions] = await Promise.all([
    Promise.all(neededAccessories.map(accessory => createAccessoryRow(run, accessory))),
    listDuePermissions(run),
  ]);
  if (initialRows.length === 0 && permissions.length === 0) return;

  let accessories = initialRows;
  showPhase({ kind: 'preparation', accessories, permissions, isRequesting: false });
  const unsubscribe = run.channel.subscribeToInput(input => {
    const { accessory, answer } = input as AccessoryInput;
    accessories = accessories.map(row => (row.accessory === accessory ? { ...row, answer } : row));
    showPhase({ kind: 'preparation', accessories, permissions, isRequesting: false });
  });
  if ((await run.waitForCommand(['continue']).finally(unsubscribe)) === null) return;

  showPhase({ kind: 'preparation', accessories, permissions, isRequesting: true });
  for (const row of accessories) recordAccessoryAnswer(run, row);
  for (const permission of permissions) {
    const request = requestPermission(run, permission).catch((error: unknown) =>
      run.services.crashReporter.reportError(error, `permission ${permission}`)
    );
    if ((await raceWithAbort(request, run.signal, 0)) === null) return;
  }
}
