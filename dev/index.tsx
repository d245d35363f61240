/* eslint-disable @typescript-eslint/no-require-imports -- The phone's native modules throw when a browser evaluates them. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
