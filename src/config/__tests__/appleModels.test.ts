import { findAppleModel } from '../appleModels';

it('reads the confirmed hardware of a model', () => {
  expect(findAppleModel('iPhone16,1')).toMatchObject({
    name: 'iPhone 15 Pro',
    hardware: { depth_sensor: true, headphones: false },
  });
});

it('leaves out a fact that no source confirms', () => {
  expect(findAppleModel('iPad13,16').hardware).not.toHaveProperty('nfc');
});

it('ignores the board suffix of an identifier', () => {
  expect(findAppleModel('iPad14,3-A').name).toMatch(/^iPad Pro/);
});

it('does not match a prefix of an identifier', () => {
  expect(findAppleModel('iPhone16')).toBeNull();
});
