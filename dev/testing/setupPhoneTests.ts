import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With a cold transform cache, a screen's first render exceeds the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

// Its gestures need worklets, which the mock above lacks. This renders the actions unswiped.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { createElement, Fragment } = jest.requireActual('react');
  return function Swipeable({ children, renderRightActions }) {
    return createElement(Fragment, null, renderRightActions(0, 0, { close() {} }), children);
  };
});
