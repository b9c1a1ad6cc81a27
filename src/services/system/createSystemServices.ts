import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AppState, type AppStateStatus } from 'react-native';

import { convertSubscription } from '@/utils/convertSubscription';

import type { SystemServices } from './systemServices';

/** iOS is `inactive` under a system dialog, and can be `unknown` just after launch. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

export function createSystemServices(): SystemServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    keyValueStorage: AsyncStorage,
    lifecycle: {
      isForeground: () => isForegroundState(AppState.currentState),
      subscribeToForeground: listener =>
        convertSubscription(
          AppState.addEventListener('change', state => listener(isForegroundState(state)))
        ),
    },
    createUuid: randomUUID,
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    openSettings,
    restartApp: () => reloadAppAsync(),
    playSelectionHaptic: selectionAsync,
  };
}
