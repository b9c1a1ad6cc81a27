import type { Services } from '@/services/services';

/** This order pairs the front microphone with the earpiece next to it, the third tone source. */
export const MICROPHONE_KEYS = [
  'microphone_bottom',
  'microphone_back',
  'microphone_front',
  'microphone_extra',
] as const;

export type MicrophoneKey = (typeof MICROPHONE_KEYS)[number];

export interface Microphone {
  id: string;
  testKey: MicrophoneKey;
}

/** The built-in microphones, each with the test that covers it, in the order of the tests. */
export async function listMicrophones({ audioLoopback, device }: Services): Promise<Microphone[]> {
  const descriptors = await audioLoopback.listMicrophones();
  const locations = descriptors.map(({ location }) => location);
  // Android vendors name positions freely, but list the primary microphone first.
  const isPrimaryUnnamed = device.info.platform === 'android' || locations[0] === '';
  if (isPrimaryUnnamed && !locations.includes('bottom')) locations[0] = 'bottom';

  const microphones = descriptors.map(({ id }, index) => ({
    id,
    testKey:
      MICROPHONE_KEYS.find(
        key => locations.findIndex(location => key === `microphone_${location}`) === index
      ) ?? 'microphone_extra',
  }));
  return MICROPHONE_KEYS.flatMap(key => microphones.filter(({ testKey }) => testKey === key));
}
