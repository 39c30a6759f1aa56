const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@bam.tech',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
  'color[^/]*',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/desktop'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
