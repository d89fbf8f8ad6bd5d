/* eslint-env jest */
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** The bottom sheet library logs these on each render under Jest. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(message))) {
    logWarning(message, ...details);
  }
};
