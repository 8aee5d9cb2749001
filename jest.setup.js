const {configure} = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which the drawer uses the deprecated InteractionManager.
const {NativeModules, ReactNativeVersion} = require('react-native');
NativeModules.PlatformConstants.getConstants = () => ({reactNativeVersion: ReactNativeVersion});

// React Native modules are transformed on first use, which exceeds the default 1 s timeout on a cold cache.
configure({asyncUtilTimeout: 20_000});

// LineChart does not clear its timers on unmount; they would fire after the environment is torn down.
const timerIds = new Set();
const originalSetTimeout = global.setTimeout;
global.setTimeout = (...parameters) => {
  const timerId = originalSetTimeout(...parameters);
  timerIds.add(timerId);
  return timerId;
};
afterAll(() => timerIds.forEach(clearTimeout));
