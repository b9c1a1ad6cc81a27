/** Digits only, so that a service code such as `*#21#` cannot change the line's settings. */
const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

/** The numbers that 3GPP TS 22.101 has every phone treat as emergency calls. */
const EMERGENCY_NUMBERS = ['112', '911', '000', '110', '118', '119', '999'];

export function normalizePhoneNumber(text: string): string {
  return text.replace(/[\s()./\p{Pd}\p{Cf}]/gu, '');
}

export function findPhoneNumberError(text: string): 'invalid' | 'emergency' | null {
  const phoneNumber = normalizePhoneNumber(text);
  if (EMERGENCY_NUMBERS.includes(phoneNumber)) return 'emergency';
  return PHONE_NUMBER_PATTERN.test(phoneNumber) ? null : 'invalid';
}
