import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createBrowserPlatform } from './browser';
import { App } from '../src/App';
import { DevPage } from './page/DevPage';

const platform = createBrowserPlatform();

registerRootComponent(() => createElement(DevPage, null, createElement(App, { platform })));
