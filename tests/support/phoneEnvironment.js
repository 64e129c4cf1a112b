const { execFileSync } = require('node:child_process');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const { fetchAndClose } = require('./closingFetch');
const { StreamingRequest } = require('./streamingRequest');

const stylesByPlatform = new Map();

/** Compiles the NativeWind styles as Metro does, once for each worker and platform. */
function getCompiledStyles(platform) {
  if (!stylesByPlatform.has(platform)) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
      { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
    );
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
    stylesByPlatform.set(platform, JSON.stringify(cssToReactNativeRuntime(css, options)));
  }
  return stylesByPlatform.get(platform);
}

/** React Native's test environment with real networking, so the app can reach the emulators. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, {
      hostNetwork: { fetch: fetchAndClose, XMLHttpRequest: StreamingRequest },
      compiledStyles: getCompiledStyles(config.projectConfig.haste.defaultPlatform),
      // Firestore and React Query leave long timers pending, which would keep the worker alive.
      setTimeout: (...parameters) => {
        const timer = setTimeout(...parameters);
        this.#timers.push(timer);
        return timer;
      },
    });
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
