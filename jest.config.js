const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'standard-navigation',
];

/** Screens run once as iOS and once as Android. */
function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: ALIAS,
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test-support/device.ts', '<rootDir>/test-support/phone.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{app,constants,lib,server}/**/*.test.ts'],
      moduleNameMapper: ALIAS,
      setupFilesAfterEnv: ['<rootDir>/test-support/device.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
