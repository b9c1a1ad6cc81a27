import type { Services } from '@/services/services';

const KEY_PREFIX = 'flag:';

/** An older flag belongs to an abandoned checkup. */
const MAX_AGE_MS = 60 * 60 * 1000;

/**
 * A fact that must survive a restart of the app while the user is in the dialer or in Settings.
 * Only the time is stored. A storage error is reported, and does not stop the test.
 */
export function createStoredFlag({ keyValueStorage, crashReporter }: Services, name: string) {
  const key = KEY_PREFIX + name;
  const reportError = (error: unknown) => crashReporter.reportError(error, key);
  return {
    isSet: async () => {
      const timestampMs = await keyValueStorage.getItem(key).catch(reportError);
      return Math.abs(Date.now() - Number(timestampMs ?? NaN)) <= MAX_AGE_MS;
    },
    setFlag: () => keyValueStorage.setItem(key, String(Date.now())).catch(reportError),
    clearFlag: () => keyValueStorage.multiRemove([key]).catch(reportError),
  };
}
