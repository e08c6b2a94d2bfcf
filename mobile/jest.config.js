process.env.TZ = 'UTC';

const project = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/{src,adapters}/**/${tests}.ts?(x)`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['@shopify/flash-list/jestSetup', '<rootDir>/src/__tests__/support/mockPlatform.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|fast-check|pure-rand|stemmer|@shopify/flash-list|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // Only tests of native paths need to run on both platforms.
  projects: [project('ios', '*.test'), project('android', '*.native.test')],
  // A file's first test also pays for compiling the modules that it loads.
  testTimeout: 120_000,
};
