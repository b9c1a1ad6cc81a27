import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { createLocalCrashReporter } from '@/services/crash/crashReporter';
import { createShopGateway } from '@/services/shop/createShopGateway';
import { createAppRuntime } from '@/store/appRuntime';

import { App } from '../App';

import { parseChoice } from './commands/parseChoice';
import { DEVICE_IDS } from './devices';
import { openDocument } from './preview/openDocument';
import { prefillPhoneNumber } from './preview/prefillPhoneNumber';
import { PreviewPanel } from './preview/PreviewPanel';
import { createSimulator } from './simulator';
import { attachSimulatedUser } from './user/simulatedUser';

const isBrowser = Platform.OS === 'web';
const query = new URLSearchParams(isBrowser ? window.location.search : '');
const deviceId = parseChoice('device', query.get('device') ?? 'iphone-pro', DEVICE_IDS);

const simulator = createSimulator(deviceId, AsyncStorage);
simulator.phone.resetPermissions();
simulator.services.crashReporter = createLocalCrashReporter(AsyncStorage, console.error);

const shopUrl = query.get('shopUrl') ?? process.env.EXPO_PUBLIC_DEV_SHOP_URL ?? '';
if (shopUrl !== '') simulator.services.shopGateway = createShopGateway(shopUrl);

const runtime = createAppRuntime(simulator.services);
attachSimulatedUser(simulator, runtime.runnerChannel, 'gestures');
prefillPhoneNumber(runtime.runnerChannel);
if (isBrowser) simulator.documents.subscribeToShares(openDocument);
simulator.services.restartApp = () => reloadAppAsync();

// For the browser's console, to break a part or change a condition by hand.
Object.assign(globalThis, { simulator, runtime });

registerRootComponent(() => (
  <>
    <App runtime={runtime} />
    {isBrowser && <PreviewPanel deviceId={deviceId} simulator={simulator} />}
  </>
));
