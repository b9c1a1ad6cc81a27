import { IPHONE_STATION_PORT } from '@probewise/core';
import { Platform } from 'react-native';

import { convertSubscription } from '@/utils/convertSubscription';

import { StationLink } from '../../../modules/station-link';
import type { BatteryService } from '../hardware/hardwareServices';
import type { Lifecycle } from '../system/systemServices';

import type { ByteStream } from './stationLink';

const POWER_POLL_INTERVAL_MS = 1000;

/** Other apps can reach a loopback port too, so it is open only while a cable may be in. */
function listenWhilePowered(lifecycle: Lifecycle, battery: BatteryService): void {
  async function updateListener(): Promise<void> {
    const { chargeState } = await battery.getPowerStatus();
    const isPowered = chargeState !== 'unplugged' && chargeState !== 'unknown';
    if (isPowered && lifecycle.isForeground()) StationLink.startListening(IPHONE_STATION_PORT);
    else StationLink.stopListening();
  }
  lifecycle.subscribeToForeground(() => void updateListener());
  setInterval(() => void updateListener(), POWER_POLL_INTERVAL_MS);
}

export function createCableStream(lifecycle: Lifecycle, battery: BatteryService): ByteStream {
  if (Platform.OS === 'ios') listenWhilePowered(lifecycle, battery);
  else StationLink.startListening(IPHONE_STATION_PORT);

  return {
    subscribeToData: listener =>
      convertSubscription(StationLink.addListener('onData', ({ bytes }) => listener(bytes))),
    subscribeToClose: listener => convertSubscription(StationLink.addListener('onClose', listener)),
    writeBytes: bytes => StationLink.writeBytes(bytes),
    dropConnection: () => StationLink.dropConnection(),
  };
}
