import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhonePlatform } from './src/platform/phone';
import { readCloudConfig } from './src/platform/phone/cloud-config';

const platform = createPhonePlatform(readCloudConfig());

registerRootComponent(() => createElement(App, { platform }));
