const PHONE_NUMBER_PATTERN = /^\+?\d{1,15}$/;
const INTERNATIONAL_PREFIX_PATTERN = /^(\+|00|011)/;

/** Emergency and service numbers have up to six digits, which can follow a country code. */
const MIN_NATIONAL_DIGIT_COUNT = 7;
const MIN_INTERNATIONAL_DIGIT_COUNT = 10;

export function normalizePhoneNumber(text: string): string {
  return text.normalize('NFKC').replace(/[\s()./\p{Pd}\p{Cf}]/gu, '');
}

/** Every country has its own emergency and service numbers, so all short numbers are refused. */
function isShortNumber(phoneNumber: string): boolean {
  const digitCount = phoneNumber.replace(/^(0011|[+0]+)/, '').length;
  const isInternational = INTERNATIONAL_PREFIX_PATTERN.test(phoneNumber);
  return digitCount < (isInternational ? MIN_INTERNATIONAL_DIGIT_COUNT : MIN_NATIONAL_DIGIT_COUNT);
}

export function findPhoneNumberError(text: string): 'invalid' | 'emergency' | null {
  const phoneNumber = normalizePhoneNumber(text);
  if (!PHONE_NUMBER_PATTERN.test(phoneNumber)) return 'invalid';
  return isShortNumber(phoneNumber) ? 'emergency' : null;
}
