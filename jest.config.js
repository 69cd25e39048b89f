// Packages that ship ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'marked',
  'node-pg-migrate',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const commonConfig = {
  rootDir: __dirname,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['/dist/.*package.json'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens (`*.test.tsx`) and device services (`device*.test.ts`) run under both presets. */
function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/environments/phone.js',
    testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/tests/**/device*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.tsx'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/environments/node.js',
      testMatch: ['<rootDir>/tests/**/*.test.ts', '!**/device*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
