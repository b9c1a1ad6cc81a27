export const SLICE_KEY_PREFIX = 'persist:';
export const SESSION_KEY_PREFIX = 'session:';

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}

const PAYLOAD_KEY_PREFIX = 'payload:';

/** The key holds the session's id, so that deleting a session finds its payloads without an index. */
export function getPayloadKey({ sessionId, id }: { sessionId: string; id: string }): string {
  return `${PAYLOAD_KEY_PREFIX}${sessionId}:${id}`;
}
