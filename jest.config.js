const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    // The station's `plist` is an ES module.
    transformIgnorePatterns: ['^(?!.*/plist/).*/node_modules/'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,dev,test/acceptance}/**/*.test.{ts,tsx}'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro resolves this entry to its source, whose worklets the CommonJS build lacks.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs/toolkit|immer|react-redux))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
    createNodeProject('node', ['<rootDir>/{core,station,bench,test/integration}/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/server/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
  ],
};
