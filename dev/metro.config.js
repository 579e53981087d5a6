const createMetroConfig = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
// In a browser, SQLite and the Lottie player are WebAssembly modules.
config.resolver.assetExts.push('wasm');

module.exports = config;
