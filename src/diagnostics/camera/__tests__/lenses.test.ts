import { classifyLenses } from '../lenses';

function describeAndroidLens(id, focalLengthMm, sensorWidthMm, isLogical = false) {
  return { id, facing: 'back', optics: { focalLengthMm, sensorWidthMm, isLogical } };
}

const MAIN = describeAndroidLens('0', 6.8, 9.8, true);

function getKeysById(descriptors) {
  return Object.fromEntries(classifyLenses(descriptors).map(({ id, testKey }) => [id, testKey]));
}

it('names Android lenses by their magnification relative to the default camera', () => {
  const lenses = [MAIN, describeAndroidLens('0/4', 19, 6.4), describeAndroidLens('0/3', 2.3, 5)];

  expect(getKeysById(lenses)).toEqual({
    0: 'camera_main',
    '0/3': 'camera_ultrawide',
    '0/4': 'camera_telephoto',
  });
});

it('tests a lens that has several ids once', () => {
  expect(getKeysById([MAIN, describeAndroidLens('0/2', 6.8, 9.8)])).toEqual({ 0: 'camera_main' });
});

it('ignores a logical camera other than the default', () => {
  expect(getKeysById([MAIN, describeAndroidLens('5', 19, 6.4, true)])).toEqual({
    0: 'camera_main',
  });
});

it('keeps the default camera as the main one when its optics are not reported', () => {
  const lenses = [describeAndroidLens('0', 0, 0), describeAndroidLens('2', 2, 3)];

  expect(getKeysById(lenses)).toEqual({ 0: 'camera_main', 2: 'camera_extra' });
});

it('offers the live preview only for the default camera on Android', () => {
  const lenses = classifyLenses([MAIN, describeAndroidLens('0/3', 2.3, 5)]);

  expect(lenses.map(({ previewTarget }) => previewTarget)).toEqual([{ facing: 'back' }, null]);
});

it('tests the front lens of an iPad with Center Stage once', () => {
  const lenses = ['wide', 'ultrawide'].map(type => ({
    id: type,
    facing: 'front',
    optics: { type, name: type },
  }));

  expect(getKeysById(lenses)).toEqual({ wide: 'camera_front' });
});
