import { useAction } from './useAction';

/** Printing and the share sheet may never settle, so the button is enabled again after this time. */
const MAX_BUSY_MS = 5000;

/** `useAction` for a task that ends in the system's share sheet. */
export function useShareAction(shareDocument: () => Promise<void>) {
  return useAction(shareDocument, MAX_BUSY_MS);
}
