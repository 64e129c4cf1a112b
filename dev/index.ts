import '../global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/config/dependencies';

import { DevRoot } from './DevRoot';

// Required lazily, because the phone's native modules throw when a browser evaluates them.
const { createDependencies }: { createDependencies: () => AppDependencies } =
  Platform.OS === 'web' ? require('./browser/dependencies') : require('./phoneDependencies');

const dependencies = createDependencies();

registerRootComponent(() => createElement(DevRoot, { dependencies }));
