const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Test output must not trigger Fast Refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\](screenshots|test-results)[/\\]/,
].flat();
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
