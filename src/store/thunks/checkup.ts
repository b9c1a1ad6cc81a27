import {
  isKnownResult,
  TEST_KEYS,
  type DeviceProfile,
  type SessionRecord,
  type TestKey,
} from '@probewise/core';

import { detectDeviceProfile } from '@/diagnostics/capabilities/detectCapabilities';
import { addLinkedTests, planCheckup } from '@/diagnostics/checkupPlan';
import { addCallTimeouts } from '@/diagnostics/runner/addCallTimeouts';
import { runCheckup } from '@/diagnostics/runner/runCheckup';
import type { ResultUpdate } from '@/diagnostics/runner/verdict';

import { selectRecord } from '../selectors/sessionSelectors';
import {
  applyResultUpdate,
  createSessionRecord,
  listPendingKeys,
  setUnfinishedStatus,
} from '../sessionRecord';
import { firstRunFinished } from '../slices/settingsSlice';
import { deviceProfileDetected } from '../slices/statusSlice';

import type { AppThunk } from './appThunk';
import { deleteSessionIfEmpty } from './deletion';
import { saveRecord, updateRecord } from './sessionStorage';

export interface RunRequest {
  sessionId: string;
  /** The tests to run again. Without them, the session's pending tests run. */
  retestKeys?: readonly TestKey[];
}

export function detectDevice(): AppThunk<Promise<DeviceProfile>> {
  return async (dispatch, _getState, { services }) => {
    const deviceProfile = await detectDeviceProfile(addCallTimeouts(services));
    dispatch(deviceProfileDetected(deviceProfile));
    return deviceProfile;
  };
}

/** Resolves to the new session's id. */
export function createSession(testKeys: readonly TestKey[]): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const deviceProfile = await dispatch(detectDevice());
    const record = createSessionRecord(
      addLinkedTests(testKeys),
      deviceProfile,
      services.createUuid
    );
    dispatch(firstRunFinished());
    await dispatch(saveRecord(record));
    return record.session.id;
  };
}

/** The options of a session's first run, or of its resumption. */
function planPendingTests(record: SessionRecord) {
  const pendingKeys = listPendingKeys(record);
  const settledTestKeys = record.results
    .filter(isKnownResult)
    .filter(
      ({ outcome, method }) =>
        outcome !== 'pending' && (outcome !== 'unsupported' || method === 'manual')
    )
    .map(({ testKey }) => testKey);
  return {
    plan: planCheckup(pendingKeys),
    settledTestKeys,
    hasPreparation: settledTestKeys.length === 0 && pendingKeys.length > 1,
    canFinishEarly: record.results.length >= TEST_KEYS.length,
  };
}

/** Runs a loaded session until its tests have results or `signal` aborts. */
export function runSession({ sessionId, retestKeys }: RunRequest, signal: AbortSignal): AppThunk {
  return (dispatch, getState, { services, runnerChannel: channel, enqueueRun }) => {
    // Not awaited: a call that hangs must hold up neither the run nor the exit.
    const setKeepAwake = (isEnabled: boolean) =>
      void services
        .setKeepAwake(isEnabled)
        .catch((error: unknown) => services.crashReporter.reportError(error, 'setKeepAwake'));
    const saveResult = (update: ResultUpdate) =>
      dispatch(updateRecord(sessionId, record => applyResultUpdate(record, update)));
    const saveStatus = (status: 'in_progress' | 'incomplete') =>
      dispatch(updateRecord(sessionId, record => setUnfinishedStatus(record, status)));

    return enqueueRun(async () => {
      const record = selectRecord(getState(), sessionId);
      if (record === undefined) throw new Error(`session ${sessionId} is not loaded`);
      const options =
        retestKeys === undefined
          ? planPendingTests(record)
          : { plan: planCheckup(addLinkedTests(retestKeys)) };

      setKeepAwake(true);
      await saveStatus('in_progress');
      try {
        await runCheckup({ ...options, sessionId, services, channel, signal, saveResult });
      } finally {
        channel.replaceState(null);
        setKeepAwake(false);
        await saveStatus('incomplete');
      }
    });
  };
}

/** For an exit by the user. An unmount alone keeps the session, which may be waiting for a call. */
export function leaveSession(sessionId: string): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { services, enqueueRun }) =>
    enqueueRun(() => dispatch(deleteSessionIfEmpty(sessionId))).catch((error: unknown) =>
      services.crashReporter.reportError(error, 'leaveSession')
    );
}
