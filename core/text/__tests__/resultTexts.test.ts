import { listMeasurements, summarizeResult } from '../describeResult';
import { audioTexts } from '../en/audio';
import { cameraTexts } from '../en/camera';
import { commonTexts } from '../en/common';
import { connectivityTexts } from '../en/connectivity';
import { depthTexts } from '../en/depth';
import { hardwareTexts } from '../en/hardware';
import { screenTexts } from '../en/screen';
import { sensorsTexts } from '../en/sensors';
import { RESULT_TEXTS } from '../resultTexts';
import { createResultTranslator } from '../translate';

const t = createResultTranslator();
const AREAS = [
  commonTexts,
  screenTexts,
  audioTexts,
  cameraTexts,
  depthTexts,
  hardwareTexts,
  sensorsTexts,
  connectivityTexts,
];

it.each(['reasons', 'measurements'])('defines each of the %s in one area only', section => {
  const keys = AREAS.flatMap(area => Object.keys(area[section] ?? {}));

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

it('uses a general summary when a figure is missing', () => {
  expect(summarizeResult(t, { testKey: 'multitouch', outcome: 'pass', method: 'auto' })).toBe(
    'Works as it should'
  );
});

it('lists a stored limit beside its measurement, not as a row', () => {
  const measured = { peakTouchCount: 3, requiredTouchCount: 5 };

  expect(listMeasurements(t, { measured })).toEqual([
    { label: 'Most fingers at once', value: '3', limit: 'At least 5' },
  ]);
});

it('lists measurements in the same order whatever the order of their keys', () => {
  expect(listMeasurements(t, { measured: { freeGb: 20, usableGb: 110 } })).toEqual(
    listMeasurements(t, { measured: { usableGb: 110, freeGb: 20 } })
  );
});

it('interpolates only declared measurement fields', () => {
  const { tests, reasons, measurements } = RESULT_TEXTS;
  const fields = JSON.stringify([tests, reasons, measurements]).match(/(?<={{)\w+(?=}})/g);

  expect(fields.filter(field => field !== 'value' && !(field in measurements))).toEqual([]);
});
