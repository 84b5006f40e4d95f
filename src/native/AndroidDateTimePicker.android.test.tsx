import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { RuntimeProvider } from '@/shared/providers/RuntimeProvider';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createTestRuntime } from '../../test/support/createTestRuntime';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function renderPicker(onConfirm = jest.fn()) {
  const { runtime } = createTestRuntime();
  const createElement = () => (
    <RuntimeProvider runtime={runtime}>
      <AndroidDateTimePicker
        mode="time"
        title="Wake up"
        value={new Date(0)}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </RuntimeProvider>
  );
  return { ...render(createElement()), createElement };
}

test('opens the dialog once across renders', () => {
  const { rerender, createElement } = renderPicker();
  rerender(createElement());
  expect(DateTimePickerAndroid.open.mock.calls).toEqual([
    [expect.objectContaining({ mode: 'time', is24Hour: true })],
  ]);
});

test('confirms the selected date', () => {
  const onConfirm = jest.fn();
  renderPicker(onConfirm);
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(60_000));
  expect(onConfirm).toHaveBeenCalledWith(new Date(60_000));
});
