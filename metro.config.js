// Bundles the production entry. The dev entry has its own configuration in dev/.
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received ${apiUrl}`);
}

// Without it, an Android build would take a payment that it cannot verify.
const projectNumber = process.env.EXPO_PUBLIC_GOOGLE_CLOUD_PROJECT_NUMBER;
if (!/^\d+$/.test(projectNumber ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_GOOGLE_CLOUD_PROJECT_NUMBER must be digits, received ${projectNumber}`,
  );
}

module.exports = getDefaultConfig(__dirname);
