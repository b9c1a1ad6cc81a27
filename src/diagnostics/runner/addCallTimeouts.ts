import type { Services } from '@/services/services';

/** Twice the longest call that waits for hardware, a voice recording. */
const CALL_TIMEOUT_MS = 10_000;

/** These settle only when the user has answered a system dialog. */
const DIALOG_CALL_NAMES = ['authenticateUser', 'openDialer', 'requestAccess'];
const DIALOG_TIMEOUT_MS = 60_000;

function rejectAfterTimeout(promise: Promise<unknown>, path: string[]): Promise<unknown> {
  const isDialog = path.some(name => DIALOG_CALL_NAMES.includes(name));
  const timeoutMs = isDialog ? DIALOG_TIMEOUT_MS : CALL_TIMEOUT_MS;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${path.join('.')} did not settle within ${timeoutMs} ms`)),
      timeoutMs
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function isPlainObject(value: unknown): value is object {
  return value instanceof Object && value.constructor === Object;
}

function wrapMembers<Owner extends object>(owner: Owner, ownerPath: string[]): Owner {
  const wrapMember = (member: unknown, path: string[]) => {
    if (isPlainObject(member)) return wrapMembers(member, path);
    if (typeof member !== 'function') return member;
    return (...callArguments: unknown[]) => {
      const result: unknown = member.apply(owner, callArguments);
      return result instanceof Promise ? rejectAfterTimeout(result, path) : result;
    };
  };
  return Object.fromEntries(
    Object.entries(owner).map(([name, member]) => [name, wrapMember(member, [...ownerPath, name])])
  ) as Owner;
}

/** A copy of `services` whose calls reject when they hang, so that a hang is never a test's timeout. */
export function addCallTimeouts(services: Services): Services {
  return wrapMembers(services, []);
}
