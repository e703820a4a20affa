const { join } = require('node:path');

const SOURCE_FILES = '\\.[jt]sx?$';

/** Returns the Jest project that runs the app under jest-expo's preset for `platform`. */
module.exports = function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILES];
  const configFile = require.resolve('@pista-b/mobile-app/babel.config');
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [join(__dirname, '*.test.{ts,tsx}')],
    transform: { [SOURCE_FILES]: [transformer, { ...babelOptions, configFile, plugins }] },
    // marked ships only as an ES module.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(marked|'),
    ),
    // axios's React Native build needs a native XMLHttpRequest.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [join(__dirname, 'native-modules.ts')],
  };
};
