import './global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { parseAppConfig } from '@/config/appConfig';
import { createProductionDependencies } from '@/config/createProductionDependencies';

const dependencies = createProductionDependencies(parseAppConfig(Constants.expoConfig?.extra));

registerRootComponent(() => createElement(App, { dependencies }));
