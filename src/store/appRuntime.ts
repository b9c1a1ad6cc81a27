import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { RunnerChannel } from '@/diagnostics/runner/RunnerChannel';
import type { Services } from '@/services/services';
import { createSerialQueue } from '@/utils/serialQueue';

import { RecordStorage, type ReadProblem } from './persistence/RecordStorage';
import { WriteQueue } from './persistence/WriteQueue';
import { createRootReducer } from './rootReducer';
import {
  readProblemChanged,
  storedDataLoaded,
  writeFailingChanged,
  writeRefused,
} from './slices/statusSlice';
import type { AppThunk, ThunkDependencies } from './thunks/appThunk';
import { detectDevice } from './thunks/checkup';
import { reconcileHistory } from './thunks/reconcileHistory';
import { startTransferQueue } from './thunks/transferQueue';

function finishLaunch(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(reconcileHistory()).catch(() => dispatch(readProblemChanged('failed')));
    dispatch(startTransferQueue());
    dispatch(storedDataLoaded());
    dispatch(detectDevice()).catch((error: unknown) =>
      services.crashReporter.reportError(error, 'detectDevice')
    );
  };
}

/** The app without its screens. It starts loading the stored data at once. */
export function createAppRuntime(services: Services) {
  const onFailingChange = (isFailing: boolean): void =>
    void store.dispatch(writeFailingChanged(isFailing));
  const onReadProblem = (problem: ReadProblem): void =>
    void store.dispatch(readProblemChanged(problem));
  // redux-persist starts a flush inside a reducer, where nothing may be dispatched.
  const onWriteRefused = (): void => void Promise.resolve(writeRefused()).then(store.dispatch);

  const writeQueue = new WriteQueue(services.keyValueStorage, onFailingChange);
  const storage = new RecordStorage(writeQueue, onWriteRefused);
  const runnerChannel = new RunnerChannel();
  const extraArgument: ThunkDependencies = {
    services,
    storage,
    runnerChannel,
    flushSlices: () => persistor.flush(),
    enqueueRun: createSerialQueue(),
    enqueueSave: createSerialQueue(),
  };
  const store = configureStore({
    reducer: createRootReducer({ storage, onReadProblem }),
    // redux-persist puts functions in its actions, and both checks walk all of History.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  const applyCrashSetting = () =>
    services.crashReporter.setEnabled(store.getState().settings.crashReporting);
  const persistor = persistStore(store, null, () => {
    applyCrashSetting();
    store.subscribe(applyCrashSetting);
    void store.dispatch(finishLaunch());
  });

  return { services, store, runnerChannel };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
