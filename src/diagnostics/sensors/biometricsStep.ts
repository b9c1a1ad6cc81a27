import type { Reason } from '@probewise/core';

import type {
  AuthenticationOutcome,
  BiometricClass,
  BiometricKind,
} from '@/services/sensors/sensorsServices';
import type { Services } from '@/services/services';
import { observeUntil, raceWithAbort } from '@/utils/async';

import { createSettingPrompt } from '../common/createSettingPrompt';
import { createStoredFlag } from '../common/createStoredFlag';
import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step } from '../runner/step';
import type { SuspectPrompt } from '../runner/verdict';

export interface BiometricsProgress {
  /** `several` where Android has more than one kind, because it does not say which one matched. */
  kind: BiometricKind | 'several';
  /** `reminder` follows a match when the user enrolled for this test. */
  stage: 'scanning' | 'reminder';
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
  biometricClass: BiometricClass,
  signal: AbortSignal
): Promise<AuthenticationOutcome | null> {
  if (!(await biometrics.isAvailable())) return 'unavailable';
  if (signal.aborted) return null;
  const outcome = await raceWithAbort(biometrics.authenticateUser(biometricClass), signal, 0);
  if (outcome === null) await biometrics.cancelAuthentication();
  return outcome;
}

function getObstacleReason(
  obstacle: Obstacle,
  kind: BiometricsProgress['kind'],
  isIos: boolean
): Reason {
  // iOS reports a refused Face ID permission as missing hardware. Touch ID needs no permission.
  if (obstacle === 'unavailable' && isIos && kind !== 'fingerprint') return 'face_id_denied';
  if (obstacle === 'notEnrolled' && kind === 'several') return 'fingerprint_not_enrolled';
  return REASONS_BY_OBSTACLE[obstacle];
}

function createObstaclePrompt(
  services: Services,
  obstacle: Obstacle,
  kind: BiometricsProgress['kind']
): SuspectPrompt {
  const reason = getObstacleReason(obstacle, kind, services.device.info.platform === 'ios');
  return createSettingPrompt(services, reason, 'security');
}

export const biometricsStep: Step<BiometricsProgress, BiometricsInput> = {
  id: 'biometrics',
  stage: 'face',
  getInstruction: (_testKeys, _device, runTestKeys) =>
    runTestKeys.includes('button_power') ? 'unlockAndPressButtons' : 'unlockDevice',
  async runProcedure(context) {
    const { services, signal, reportProgress, waitUntimed } = context;
    const { biometrics, lifecycle } = services;
    const kinds = await biometrics.listKinds();
    const kind = kinds.length > 1 ? 'several' : (kinds[0] ?? 'face');
    // The weak class accepts the front camera, which would pass a dead fingerprint sensor.
    const biometricClass = kinds.includes('fingerprint') ? 'strong' : 'weak';
    // On some models a face is in the strong class too, and Android does not tell which.
    const canFaceMatch = kinds.includes('fingerprint') && kind === 'several';
    if (canFaceMatch) context.showInstruction('unlockWithFinger');
    const enrolmentRequest = createStoredFlag(services, 'enrolmentRequested');
    reportProgress({ kind, stage: 'scanning' });

    if ((await biometrics.isAvailable()) && !(await biometrics.isEnrolled(biometricClass))) {
      await enrolmentRequest.setFlag();
      await waitForPrecondition(context, async () =>
        lifecycle.isForeground() && (await biometrics.isEnrolled(biometricClass))
          ? null
          : createObstaclePrompt(services, 'notEnrolled', kind)
      );
    }

    // The system prompt has its own timeout, and covers the runner's buttons.
    const outcome = await waitUntimed(authenticateUser(services, biometricClass, signal));
    if (outcome === null) return;
    if (outcome !== 'matched') {
      context.reportVerdict('biometrics', createObstaclePrompt(services, outcome, kind));
      return;
    }

    context.reportProvisionalVerdict('biometrics', {
      status: canFaceMatch ? 'question' : 'pass',
      measured: { biometricKind: kind },
    });
    if (await enrolmentRequest.isSet()) {
      reportProgress({ kind, stage: 'reminder' });
      await waitUntimed(observeUntil(context.subscribeToInput, signal, () => true));
      await enrolmentRequest.clearFlag();
    }
  },
};
