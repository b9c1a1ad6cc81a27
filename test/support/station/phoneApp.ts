import { createStationLink } from '@/services/station/createStationLink';
import { createEmitter } from '@/utils/emitter';

/** The app's real link, with a Node stream in the place of the native module. */
export function createPhoneApp() {
  const data = createEmitter();
  const closures = createEmitter();
  const app = {
    stream: null,
    acceptStream: stream => {
      app.stream = stream
        .on('data', data.emit)
        .on('error', () => {})
        .on('close', closures.emit);
    },
    link: createStationLink({
      requestListening: () => () => {},
      subscribeToData: data.subscribe,
      subscribeToClose: closures.subscribe,
      writeBytes: async bytes => app.stream.write(bytes),
      dropConnection: () => app.stream.destroy(),
    }),
  };
  return app;
}
