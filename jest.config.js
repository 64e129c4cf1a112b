const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/functions/lib/', '<rootDir>/.cache/'],
};

const createNodeProject = (displayName, testMatch) => ({
  ...sharedOptions,
  displayName,
  testMatch,
  transform: { '\\.(ts|tsx|m?js)$': SWC_TRANSFORM },
  // These packages are published as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@rapideditor|kdbush|supercluster|d3-|internmap|stemmer))',
  ],
  setupFiles: ['<rootDir>/tests/support/nodeSetup.ts'],
});

const createPhoneProject = (platform, testMatch) => ({
  ...sharedOptions,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transform: {
    // Large packages of plain JavaScript need none of React Native's slower Babel preset.
    '/node_modules/(@?firebase|immer|react-redux|@reduxjs|react-error-boundary)/': SWC_TRANSFORM,
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@shopify/flash-list|@gorhom|firebase|@firebase|immer|react-redux|@reduxjs|react-error-boundary|kdbush|supercluster|d3-|internmap))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const BOTH_PLATFORMS = [
  '<rootDir>/tests/acceptance/*.test.tsx',
  '<rootDir>/src/device/**/*.test.tsx',
];

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('node', [
      '<rootDir>/{domain,functions,dev,scripts,src}/**/*.test.ts',
      '<rootDir>/tests/{rules,functions}/**/*.test.ts',
    ]),
    createNodeProject('browser', ['<rootDir>/tests/browser/*.test.ts']),
    createPhoneProject('ios', BOTH_PLATFORMS),
    createPhoneProject('android', ['<rootDir>/{src,tests}/**/*.test.tsx']),
  ],
};
