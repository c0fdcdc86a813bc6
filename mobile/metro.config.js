const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// pdf.js's worker, decoders and fonts are shipped as they are, and read when a PDF needs them.
config.resolver.assetExts.push('woff2', 'worker.min.mjs', 'wasm', 'pfb');

module.exports = config;
