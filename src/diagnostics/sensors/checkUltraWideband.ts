import type { Services } from '@/services/services';
import { readWithRetries } from '@/utils/polling';

import { blockOnSettingOrFault } from '../common/blockOnSetting';
import type { Verdict } from '../runner/verdict';

export async function checkUltraWideband(
  services: Services,
  signal: AbortSignal
): Promise<Verdict> {
  const { loadSession } = services.ultraWideband;
  const outcome = await readWithRetries(loadSession, value => value !== 'failed', signal);
  if (signal.aborted) return { status: 'inconclusive' };
  if (outcome === 'unavailable') {
    return blockOnSettingOrFault(services, { reason: 'uwb_off', page: 'main' });
  }
  const measured = { isUwbSessionOpened: outcome === 'opened' };
  return outcome === 'opened'
    ? { status: 'pass', measured }
    : { status: 'fail', reason: 'uwb_session_failed', measured };
}
