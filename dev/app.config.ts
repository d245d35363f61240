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
  web: { favicon: '../assets/images/icon.png' },
};

export default config;
