import type { DeviceProfile, TestKey } from '@probewise/core';

import { CHECKUP_STEPS } from '@/diagnostics/areas';
import { detectDeviceProfile } from '@/diagnostics/capabilities/detectCapabilities';
import { runCheckup } from '@/diagnostics/runner/runCheckup';
import type { ResultUpdate } from '@/diagnostics/runner/verdict';

import { selectRecord } from '../selectors/sessionSelectors';
import {
  applyResultUpdate,
  createSessionRecord,
  listPendingKeys,
  setOpenStatus,
} from '../sessionRecord';
import { firstRunFinished } from '../slices/settingsSlice';
import { deviceProfileDetected } from '../slices/statusSlice';

import type { AppThunk } from './appThunk';
import { saveRecord, updateRecord } from './sessionStorage';

export interface RunRequest {
  sessionId: string;
  /** The tests to run again. Without them, the session's pending tests run. */
  retestKeys?: readonly TestKey[];
}

export function detectDevice(): AppThunk<Promise<DeviceProfile>> {
  return async (dispatch, _getState, { services }) => {
    const deviceProfile = await detectDeviceProfile(services);
    dispatch(deviceProfileDetected(deviceProfile));
    return deviceProfile;
  };
}

/** Resolves to the new session's id. */
export function createSession(testKeys: readonly TestKey[]): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const deviceProfile = await dispatch(detectDevice());
    const record = createSessionRecord(testKeys, deviceProfile, services.createUuid);
    dispatch(firstRunFinished());
    await dispatch(saveRecord(record));
    return record.session.id;
  };
}

/** Runs an open session until its tests have results or `signal` aborts. */
export function runSession({ sessionId, retestKeys }: RunRequest, signal: AbortSignal): AppThunk {
  return (dispatch, getState, { services, runnerChannel, enqueueRun }) => {
    const setKeepAwake = (isEnabled: boolean) =>
      services
        .setKeepAwake(isEnabled)
        .catch((error: unknown) => services.crashReporter.reportError(error, 'setKeepAwake'));

    const saveResult = async (update: ResultUpdate) => {
      if (retestKeys !== undefined && update.outcome === 'skipped') return;
      await dispatch(updateRecord(sessionId, record => applyResultUpdate(record, update)));
    };

    return enqueueRun(async () => {
      const openRecord = selectRecord(getState(), sessionId);
      if (openRecord === undefined) throw new Error(`session ${sessionId} is not open`);
      const testKeys = retestKeys ?? listPendingKeys(openRecord);

      await setKeepAwake(true);
      await dispatch(updateRecord(sessionId, record => setOpenStatus(record, 'in_progress')));
      try {
        const steps = CHECKUP_STEPS;
        await runCheckup({ steps, testKeys, services, channel: runnerChannel, signal, saveResult });
      } finally {
        runnerChannel.replaceState(null);
        await dispatch(updateRecord(sessionId, record => setOpenStatus(record, 'incomplete')));
        await setKeepAwake(false);
      }
    });
  };
}
