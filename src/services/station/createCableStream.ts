import { IPHONE_STATION_PORT } from '@probewise/core';
import { Platform } from 'react-native';

import { convertSubscription } from '@/utils/convertSubscription';

import { StationLink } from '../../../modules/station-link';
import type { Lifecycle } from '../system/systemServices';

import type { ByteStream } from './stationLink';

/**
 * Other apps can reach an iPhone's loopback port too, so it listens only on request and in the
 * foreground. The charging state cannot decide this: a charge hold may read as unplugged.
 */
function listenOnRequest(lifecycle: Lifecycle): ByteStream['requestListening'] {
  let requestCount = 0;
  function updateListener(): void {
    if (requestCount > 0 && lifecycle.isForeground())
      StationLink.startListening(IPHONE_STATION_PORT);
    else StationLink.stopListening();
  }
  lifecycle.subscribeToForeground(updateListener);

  return () => {
    requestCount += 1;
    updateListener();
    return () => {
      requestCount -= 1;
      updateListener();
    };
  };
}

/** Android gives the accessory to this app alone, and launches the app when a station attaches. */
function listenAlways(): ByteStream['requestListening'] {
  StationLink.startListening(IPHONE_STATION_PORT);
  return () => () => undefined;
}

export function createCableStream(lifecycle: Lifecycle): ByteStream {
  return {
    requestListening: Platform.OS === 'ios' ? listenOnRequest(lifecycle) : listenAlways(),
    subscribeToData: listener =>
      convertSubscription(StationLink.addListener('onData', ({ bytes }) => listener(bytes))),
    subscribeToClose: listener => convertSubscription(StationLink.addListener('onClose', listener)),
    writeBytes: bytes => StationLink.writeBytes(bytes),
    dropConnection: () => StationLink.dropConnection(),
  };
}
