/** Letters and digits without 0, O, 1 and I, which are easily confused. */
export const PAIRING_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const PAIRING_CODE_LENGTH = 8;

export type PairingCodeProblem =
  'ambiguous_character' | 'invalid_character' | 'too_short' | 'too_long';

/** White space, hyphens, dashes, and the invisible characters that copied text can carry. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;

/** Removes separators, and converts full-width and lower-case letters to ASCII capitals. */
export function cleanPairingCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(/[a-z]+/g, letters => letters.toUpperCase());
}

export function findPairingCodeProblem(cleanCode: string): PairingCodeProblem | null {
  if (cleanCode.length > PAIRING_CODE_LENGTH) return 'too_long';
  if (/[0O1I]/.test(cleanCode)) return 'ambiguous_character';
  if (/[^0-9A-Z]/.test(cleanCode)) return 'invalid_character';
  return cleanCode.length < PAIRING_CODE_LENGTH ? 'too_short' : null;
}

/** Returns the code's 8 characters, or null when `text` is not a pairing code. */
export function normalizePairingCode(text: string): string | null {
  const cleanCode = cleanPairingCode(text);
  return findPairingCodeProblem(cleanCode) === null ? cleanCode : null;
}
