const { execFileSync } = require('node:child_process');
const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const NodeXMLHttpRequest = require('xhr2');

const { fetchAndClose } = require('./closingFetch');

/** Firestore's transport sends '' as a GET body, which xhr2 warns about. */
class FirestoreXMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
}

// The emulator closes each connection without saying so, which breaks a request that reuses it.
FirestoreXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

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
      hostNetwork: { fetch: fetchAndClose, XMLHttpRequest: FirestoreXMLHttpRequest },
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
