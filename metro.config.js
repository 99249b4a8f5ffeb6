const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// On the web the barcode reader is WebAssembly, which the app serves itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
