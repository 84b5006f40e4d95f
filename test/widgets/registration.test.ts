import { createWidget } from 'expo-widgets';
import { AppRegistry, Platform } from 'react-native';
import { requestPinWidget } from 'react-native-android-widget';

import { createNativeWidgetStore, registerWidgetTask } from '@/native/widgets/nativeWidgets';

import { createTestRuntime } from '../support/createTestRuntime';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestPinWidget: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

test('only iOS registers the serialised layout', () => {
  createNativeWidgetStore();
  const expectedCall = ['WaterWidget', expect.stringMatching(/^function\(props,environment\)/)];
  expect(createWidget.mock.calls).toEqual(isIos ? [expectedCall] : []);
});

test('only Android registers the headless task', () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(createTestRuntime().runtime);
  expect(register.mock.calls.map(([name]) => name)).toEqual(
    isIos ? [] : ['RNWidgetBackgroundTask'],
  );
});

test('only Android asks the launcher to add the widget', async () => {
  await createNativeWidgetStore().requestPin?.();
  expect(requestPinWidget.mock.calls).toEqual(isIos ? [] : [[{ widgetName: 'WaterWidget' }]]);
});
