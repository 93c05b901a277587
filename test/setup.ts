import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Sheets animate and audio is analyzed in real time, which a loaded machine stretches.
configure({ asyncUtilTimeout: 20000 });

/** Library notices that no change to the app can prevent. */
const IGNORED_LOG_PATTERNS = [
  // react-native-modal calls it.
  /^InteractionManager has been deprecated/,
  // Both set state from a real timeout of their own.
  /not wrapped in act.*(VirtualizedList|BottomTabView)$/s,
];
for (const level of ['warn', 'error'] as const) {
  const printLog = console[level];
  console[level] = (...details) => {
    if (
      !IGNORED_LOG_PATTERNS.some(pattern => pattern.test(details.join(' ')))
    ) {
      printLog(...details);
    }
  };
}

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
