const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build serves SQLite and the barcode decoder as local wasm files.
config.resolver.assetExts.push('wasm');

module.exports = config;
