import type { KeyValueStorage } from '@/services/system/systemServices';
import { createSerialQueue } from '@/utils/serialQueue';

const RETRY_DELAY_MS = 5000;

/**
 * Storage that writes in order and keeps a failed write until a retry succeeds. Reads see the
 * writes that are still pending.
 */
export class WriteQueue implements KeyValueStorage {
  private readonly pendingValues = new Map<string, string>();
  private readonly enqueue = createSerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFailingChange: (isFailing: boolean) => void
  ) {}

  async getItem(key: string): Promise<string | null> {
    return this.pendingValues.get(key) ?? this.storage.getItem(key);
  }

  async getAllKeys(): Promise<string[]> {
    const pendingKeys = [...this.pendingValues.keys()];
    return [...new Set([...(await this.storage.getAllKeys()), ...pendingKeys])];
  }

  /** Resolves after the first attempt, whether or not it succeeded. */
  setItem(key: string, value: string): Promise<void> {
    // Deleting first moves the key to the end of the order.
    this.pendingValues.delete(key);
    this.pendingValues.set(key, value);
    return this.writePendingValues();
  }

  /** Does not wait for failed writes, because removing entries is what frees a full disk. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.enqueue(async () => {
      await this.storage.multiRemove(keys);
      for (const key of keys) this.pendingValues.delete(key);
    });
    void this.writePendingValues();
  }

  writePendingValues(): Promise<void> {
    return this.enqueue(async () => {
      clearTimeout(this.retryTimer);
      try {
        for (const [key, value] of this.pendingValues) {
          await this.storage.setItem(key, value);
          if (this.pendingValues.get(key) === value) this.pendingValues.delete(key);
        }
      } catch {
        this.retryTimer = setTimeout(() => void this.writePendingValues(), RETRY_DELAY_MS);
      }
      this.onFailingChange(this.pendingValues.size > 0);
    });
  }
}
