// These packages publish only ES modules or uncompiled source. Each entry is a name prefix.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,modules}/**/*.test.{ts,tsx}'],
    setupFiles: [
      '@shopify/react-native-skia/jestSetup',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/jest/mockLibraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest/setupTests.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // msw intercepts Node's http module, so both packages must resolve to their Node builds.
      '^axios$': require.resolve('axios'),
      '^msw/node$': '<rootDir>/../../node_modules/msw/lib/node/index.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  // A worker's heap grows with each file. This restarts it before it reaches Node's heap limit.
  workerIdleMemoryLimit: '700MB',
};
