import type { Reason } from '@probewise/core';

import type { AuthenticationOutcome, BiometricKind } from '@/services/sensors/sensorsServices';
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
  signal: AbortSignal
): Promise<AuthenticationOutcome | null> {
  if (!(await biometrics.isAvailable())) return 'unavailable';
  if (signal.aborted) return null;
  const outcome = await raceWithAbort(biometrics.authenticateUser(), signal, 0);
  if (outcome === null) await biometrics.cancelAuthentication();
  return outcome;
}

function createObstaclePrompt(
  services: Services,
  obstacle: Obstacle,
  kind: BiometricsProgress['kind']
): SuspectPrompt {
  // iOS reports a refused Face ID permission as missing hardware. Touch ID needs no permission.
  const isFaceId = services.device.info.platform === 'ios' && kind !== 'fingerprint';
  const isDenied = obstacle === 'unavailable' && isFaceId;
  const reason = isDenied ? 'face_id_denied' : REASONS_BY_OBSTACLE[obstacle];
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
    const [firstKind = 'face', ...otherKinds] = await biometrics.listKinds();
    const kind = otherKinds.length === 0 ? firstKind : 'several';
    const enrolmentRequest = createStoredFlag(services, 'enrolmentRequested');
    reportProgress({ kind, stage: 'scanning' });

    if ((await biometrics.isAvailable()) && !(await biometrics.isEnrolled())) {
      await enrolmentRequest.setFlag();
      await waitForPrecondition(context, async () =>
        lifecycle.isForeground() && (await biometrics.isEnrolled())
          ? null
          : createObstaclePrompt(services, 'notEnrolled', kind)
      );
    }

    // The system prompt has its own timeout, and covers the runner's buttons.
    const outcome = await waitUntimed(authenticateUser(services, signal));
    if (outcome === null) return;
    if (outcome !== 'matched') {
      context.reportVerdict('biometrics', createObstaclePrompt(services, outcome, kind));
      return;
    }

    const pass = { status: 'pass', measured: { biometricKind: kind } } as const;
    context.reportProvisionalVerdict('biometrics', pass);
    if (await enrolmentRequest.isSet()) {
      reportProgress({ kind, stage: 'reminder' });
      await waitUntimed(observeUntil(context.subscribeToInput, signal, () => true));
      await enrolmentRequest.clearFlag();
    }
  },
};
