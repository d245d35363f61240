const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo passes only EXPO_PUBLIC_ variables to the app, which needs the dev API's port.
process.env.EXPO_PUBLIC_DEV_API_PORT = process.env.PORT ?? '';

const config = getDefaultConfig(__dirname);

// By default Metro watches only the workspaces, and would miss an edit in src/.
config.watchFolders = [path.join(__dirname, '..')];

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
