import { findPhoneNumberError } from '../phoneNumber';

it.each([
  '911',
  '9-1-1',
  '９１１',
  '111',
  '100',
  '190',
  '15',
  '10111',
  '116 000',
  '1 911',
  '+1 911',
  '(+44) 999',
  '0044 112',
  '011 353 112',
  '0011 44 116 123',
  '+353 116 123',
  '0221 112',
])('refuses the short number %s', text => {
  expect(findPhoneNumberError(text)).toBe('emergency');
});

it.each(['555-0142', '+1 (202) 555-0142', '020 7946 0911', '0113 496 0112', '+45 20 12 34 56'])(
  'accepts the full number %s',
  text => {
    expect(findPhoneNumberError(text)).toBeNull();
  }
);
