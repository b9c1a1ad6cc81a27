import type { Services } from '@/services/services';

const KEY_PREFIX = 'flag:';

/** An older flag belongs to an abandoned checkup. */
const MAX_AGE_MS = 60 * 60 * 1000;

export type StoredFlag = ReturnType<typeof createStoredFlag>;

/**
 * A fact that must survive a restart of the app while the user is in the dialer or in Settings. It
 * holds only for the `scope` that set it. A storage error is reported, and does not stop the test.
 */
export function createStoredFlag(
  { keyValueStorage, crashReporter }: Services,
  name: string,
  scope = 'device'
) {
  const key = KEY_PREFIX + name;
  const reportError = (error: unknown) => crashReporter.reportError(error, key);
  return {
    isSet: async () => {
      const value = await keyValueStorage.getItem(key).catch(reportError);
      const [timestampMs, storedScope] = value?.split(' ') ?? [];
      return storedScope === scope && Math.abs(Date.now() - Number(timestampMs)) <= MAX_AGE_MS;
    },
    setFlag: () => keyValueStorage.setItem(key, `${Date.now()} ${scope}`).catch(reportError),
    clearFlag: () => keyValueStorage.multiRemove([key]).catch(reportError),
  };
}
