import type { Services } from '@/services/services';
import { readWithRetries } from '@/utils/polling';

import { createSettingPrompt } from '../common/createSettingPrompt';
import type { Verdict } from '../runner/verdict';

export async function checkUltraWideband(
  services: Services,
  signal: AbortSignal
): Promise<Verdict> {
  const { openSession } = services.ultraWideband;
  const outcome = await readWithRetries(openSession, value => value !== 'failed', signal);
  if (outcome === 'unavailable') {
    return createSettingPrompt(services, 'uwb_off', 'main');
  }
  // A session exists before the chip has done any ranging, so a pass has no measurement.
  return outcome === 'opened'
    ? { status: 'pass' }
    : { status: 'fail', reason: 'uwb_session_failed', measured: { isUwbSessionOpened: false } };
}
