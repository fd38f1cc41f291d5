import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { createBrowserPlatform } from './browser';
import { DevPage } from './page/DevPage';

const platform = createBrowserPlatform();

registerRootComponent(() => createElement(DevPage, null, createElement(App, { platform })));
