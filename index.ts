import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneServices } from '@/services/createPhoneServices';
import { createAppRuntime } from '@/store/appRuntime';

import { App } from './App';

const runtime = createAppRuntime(createPhoneServices());

registerRootComponent(() => createElement(App, { runtime }));
