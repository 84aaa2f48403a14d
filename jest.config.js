const ES_MODULE_PACKAGES = [
  '@?firebase',
  '@noble',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lodash-es',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{js,ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/integration/'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/tests/helpers/setupJest.ts'],
  testTimeout: 180_000,
};
