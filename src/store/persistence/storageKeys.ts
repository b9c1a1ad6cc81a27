export const SLICE_KEY_PREFIX = 'persist:';
export const SESSION_KEY_PREFIX = 'session:';

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}
