const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = production.transformer.getTransformOptions;
// Without this, edits to the app would be ignored.
config.watchFolders.push(join(__dirname, '../src'));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
