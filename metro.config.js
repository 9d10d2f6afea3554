const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the Rust build output.
const ignoredDirectories = ['server', 'output'].map((name) => {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
});

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, ...ignoredDirectories].flat() },
});
