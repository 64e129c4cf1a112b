import '../global.css';

import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { AppDependencies } from '@/config/dependencies';

import { GoogleAccountChooser } from './standIns/googleSignIn';

// Required lazily, because the phone's native modules throw when a browser evaluates them.
const { createDependencies }: { createDependencies: () => AppDependencies } =
  Platform.OS === 'web' ? require('./browser/dependencies') : require('./phoneDependencies');

const dependencies = createDependencies();

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { dependencies }),
    createElement(GoogleAccountChooser),
  ),
);
