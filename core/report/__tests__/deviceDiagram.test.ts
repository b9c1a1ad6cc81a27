import fc from 'fast-check';

import { createTestRecord } from '../../../test/support/records';
import { TEST_KEYS } from '../../model/catalog';
import { listFindings } from '../../model/findings';
import { getDeviceShapes, layoutDeviceDiagram, PIN_RADIUS } from '../deviceDiagram';

function listPins(failedKeys) {
  const record = createTestRecord({
    outcomes: Object.fromEntries(failedKeys.map(key => [key, 'fail'])),
  });
  return layoutDeviceDiagram(record.deviceProfile, listFindings(record)).pins;
}

const failedKeysArbitrary = fc.subarray([...TEST_KEYS], { maxLength: 14 });

it('pins each of up to 14 failures', () => {
  fc.assert(
    fc.property(failedKeysArbitrary, keys => listPins(keys).length === keys.length),
    { seed: 1 }
  );
});

it('lets no two pins overlap', () => {
  const property = fc.property(failedKeysArbitrary.map(listPins), pins =>
    pins.every((pin, index) =>
      pins.slice(0, index).every(({ x, y }) => Math.hypot(pin.x - x, pin.y - y) >= 2 * PIN_RADIUS)
    )
  );
  fc.assert(property, { seed: 1 });
});

it.each([{ osVersion: 'Android 15', isTablet: true }, { osVersion: 'iPadOS 18.2' }])(
  'draws %j wider than a phone',
  tablet => {
    const getWidth = device => getDeviceShapes({ ...device, capabilities: {} }).width;

    expect(getWidth(tablet)).toBeGreaterThan(getWidth({ osVersion: 'Android 15' }));
  }
);
