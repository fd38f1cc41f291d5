import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../src/App';
import { createPhonePlatform } from '../../src/platform/phone';
import { getStandInCloudConfig, getStandInUrl } from '../stand-in-config';

// The entry for a development build: the phone's real adapters with the stand-in providers.

const platform = createPhonePlatform(getStandInCloudConfig(getStandInUrl()));

registerRootComponent(() => createElement(App, { platform }));
