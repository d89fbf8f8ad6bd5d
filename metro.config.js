const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Build output changes constantly and holds no module, so Metro need not watch it.
    blockList: [/[\\/]server[\\/]target(?:[\\/]|$)/, /[\\/]\.output(?:[\\/]|$)/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
