import { findPairingCodeProblem, normalizePairingCode } from '../pairingCode';

it.each([
  'ABC23XYZ',
  'abc23xyz',
  ' abc2-3xyz\n',
  'ABC2 – 3XYZ',
  'ABC2\u00a03XYZ',
  '\u200bABC23XYZ',
  'ＡＢＣ２３ＸＹＺ',
])('normalizes %j', text => {
  expect(normalizePairingCode(text)).toBe('ABC23XYZ');
});

it.each(['', 'ABC23XY', 'ABC23XYZ9', 'ABC20XYZ', 'abc2oxyz', 'ABC23Xß', 'ABC23XY!'])(
  'refuses %j',
  text => {
    expect(normalizePairingCode(text)).toBeNull();
  }
);

it.each(['0', 'O', '1', 'I'])('reports %s as ambiguous before the code is complete', character => {
  expect(findPairingCodeProblem(`AB${character}`)).toBe('ambiguous_character');
});
