import { getResultKind, isUnconfirmed } from '../resultKind';

it.each([
  ['pass', 'no_signal', true],
  ['pass', 'picture_black', true],
  ['pass', 'no_face', false],
  ['pass', undefined, false],
  ['pass', 'reason_of_a_later_release', true],
  ['skipped', 'no_signal', true],
  ['skipped', 'permission_denied', false],
  ['unsupported', 'not_detected', true],
  ['unsupported', 'declared_absent', false],
  ['fail', 'no_signal', false],
])('a manual %s with the reason %s is unconfirmed: %s', (outcome, reason, expected) => {
  expect(isUnconfirmed({ outcome, reason, method: 'manual' })).toBe(expected);
});

it.each([
  ['wifi', 'pass', 'auto', 'measured'],
  ['nfc', 'pass', 'auto', 'status'],
  ['nfc', 'fail', 'manual', 'judged'],
  ['wifi', 'skipped', 'manual', null],
])('%s with a %s by method %s has the kind %s', (testKey, outcome, method, expectedKind) => {
  expect(getResultKind({ testKey, outcome, method })).toBe(expectedKind);
});
