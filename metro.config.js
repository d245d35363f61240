// Bundles the production entry. The dev entry has its own configuration in dev/.
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received ${apiUrl}`);
}

module.exports = getDefaultConfig(__dirname);
