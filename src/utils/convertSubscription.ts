import type { Unsubscribe } from './emitter';

/** Converts the subscription object that device libraries return. */
export function convertSubscription(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}
