const babelJest = require('babel-jest');
const { createHash } = require('node:crypto');
const path = require('node:path');

const TOOLCHAIN_VERSION = [
  require('expo/package.json').version,
  require('react-native-worklets/package.json').version,
].join();

/**
 * babel-jest with a cache key that all projects share. Its own key includes the project's config,
 * so each project would spend minutes compiling React Native again.
 */
exports.createTransformer = ({ platform }) => ({
  ...babelJest.createTransformer({
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', platform },
  }),
  getCacheKey(source, file, { config, instrument }) {
    // In tests, the preset uses the platform only to inline this variable.
    const variant = source.includes('EXPO_OS') ? platform : 'native';
    const inputs = [
      TOOLCHAIN_VERSION,
      variant,
      instrument,
      path.relative(config.rootDir, file),
      source,
    ];
    return createHash('sha1').update(JSON.stringify(inputs)).digest('hex');
  },
});
