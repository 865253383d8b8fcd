const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  '@gluestack',
  '@legendapp',
  'react-error-boundary',
  'make-plural',
  'standard-navigation',
];

const createProject = (platform, testPattern) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testPattern],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/test/bottomSheetMock.tsx' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  // Tests that render run on both platforms; the others do not depend on one.
  projects: [createProject('ios', '**/*.test.ts?(x)'), createProject('android', '**/*.test.tsx')],
  testTimeout: 60_000,
};
