import { estimateAdvertisedGb } from '../storageCapacity';

it.each([97e9, 127.9e9, 137_438_953_472])('reads %i bytes as a 128 GB device', totalBytes => {
  expect(estimateAdvertisedGb(totalBytes)).toBe(128);
});

it('gives a whole number below 1 GB', () => {
  expect(estimateAdvertisedGb(1000)).toBe(1);
});
