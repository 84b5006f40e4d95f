import 'react-native-gesture-handler/jestSetup';

import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList measures native views, which do not exist under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 600 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 62 }),
  };
});

beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
