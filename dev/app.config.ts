import type { ExpoConfig } from 'expo/config';
import 'tsx/cjs';

import rootConfig from '../app.config';

const { name, slug, scheme, version, userInterfaceStyle } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  // The `a` and `i` keys of `expo start` open the development build by these ids.
  android: { package: rootConfig.android?.package },
  ios: { bundleIdentifier: rootConfig.ios?.bundleIdentifier },
  web: { favicon: '../assets/images/icon.png' },
};

export default config;
