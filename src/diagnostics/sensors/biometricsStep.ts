import type { Reason } from '@probewise/core';

import type { AuthenticationOutcome, BiometricKind } from '@/services/sensors/sensorsServices';
import type { Services } from '@/services/services';
import { observeUntil, raceWithAbort } from '@/utils/async';

import { blockOnSettingOrFault } from '../common/blockOnSetting';
import { createStoredFlag } from '../common/createStoredFlag';
import type { Step } from '../runner/step';
import type { Verdict } from '../runner/verdict';

export interface BiometricsProgress {
  /** `several` where Android has more than one kind, because it does not say which one matched. */
  kind: BiometricKind | 'several';
  /** `reminder` follows a match when the user enrolled for this test. */
  stage: 'scanning' | 'matched' | 'reminder';
}

export type BiometricsInput = 'dismissReminder';

type Obstacle = Exclude<AuthenticationOutcome, 'matched'>;

/** A rejection is no failure: the person testing is often not the one who is enrolled. */
const REASONS_BY_OBSTACLE: Record<Obstacle, Reason> = {
  rejected: 'biometrics_rejected',
  cancelled: 'biometrics_cancelled',
  lockedOut: 'biometrics_locked_out',
  notEnrolled: 'biometrics_not_enrolled',
  unavailable: 'biometrics_unavailable',
};

async function authenticateUser(
  { biometrics }: Services,
  signal: AbortSignal
): Promise<AuthenticationOutcome | null> {
  if (!(await biometrics.isAvailable())) return 'unavailable';
  if (!(await biometrics.isEnrolled())) return 'notEnrolled';
  if (signal.aborted) return null;
  const outcome = await raceWithAbort(biometrics.authenticateUser(), signal, 0);
  if (outcome === null) await biometrics.cancelAuthentication();
  return outcome;
}

function blockOnObstacle(
  services: Services,
  obstacle: Obstacle,
  kind: BiometricsProgress['kind']
): Verdict {
  // iOS reports a refused Face ID permission as missing hardware. Touch ID needs no permission.
  const isFaceId = services.device.info.platform === 'ios' && kind !== 'fingerprint';
  return blockOnSettingOrFault(services, {
    reason:
      obstacle === 'unavailable' && isFaceId ? 'face_id_denied' : REASONS_BY_OBSTACLE[obstacle],
    page: 'security',
    isResolved:
      obstacle === 'notEnrolled'
        ? async () => services.lifecycle.isForeground() && services.biometrics.isEnrolled()
        : undefined,
  });
}

export const biometricsStep: Step<BiometricsProgress, BiometricsInput> = {
  id: 'biometrics',
  testKeys: ['biometrics'],
  async runProcedure({ services, signal, reportProgress, subscribeToInput, waitUntimed }) {
    const [firstKind = 'face', ...otherKinds] = await services.biometrics.listKinds();
    const kind = otherKinds.length === 0 ? firstKind : 'several';
    const enrolmentRequest = createStoredFlag(services, 'enrolmentRequested');
    reportProgress({ kind, stage: 'scanning' });

    // The system prompt has its own timeout, and covers the runner's buttons.
    const outcome = await waitUntimed(authenticateUser(services, signal));
    if (outcome === null) return {};
    if (outcome === 'notEnrolled') await enrolmentRequest.setFlag();
    if (outcome !== 'matched') return { biometrics: blockOnObstacle(services, outcome, kind) };

    if (await enrolmentRequest.isSet()) {
      reportProgress({ kind, stage: 'reminder' });
      await waitUntimed(observeUntil(subscribeToInput, signal, () => true));
      await enrolmentRequest.clearFlag();
    }
    reportProgress({ kind, stage: 'matched' });
    return { biometrics: { status: 'pass', measured: { biometricKind: kind } } };
  },
};
