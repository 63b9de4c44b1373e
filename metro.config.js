const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ENTRY_REQUEST = /^((?:https?:\/\/[^/]+)?)\/index\.(bundle|map)/;

// A debug build always asks for /index.bundle. Release builds never ask the
// server, so this setting cannot reach them.
const serveDevEntry = url => url.replace(ENTRY_REQUEST, '$1/dev/app/index.$2');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  server:
    process.env.SERIALWRIGHT_ENTRY === 'dev'
      ? { rewriteRequestUrl: serveDevEntry }
      : {},
});
