import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createAppRuntime } from '@/services/appRuntime';
import { RuntimeProvider } from '@/shared/providers/RuntimeProvider';

import { createTestServices, type TestOptions } from './createTestRuntime';

/** Runs pending promises, and the timers due within `durationMs`. The default covers a save. */
export async function advanceTimers(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on fake services. */
export async function renderApp(options: TestOptions & { initialUrl?: string } = {}) {
  const services = options.services ?? createTestServices(options);
  const runtime = createAppRuntime(services);
  const result = renderRouter('./app', {
    initialUrl: options.initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  await advanceTimers();

  async function advanceClockTo(time: string) {
    act(() => services.clock.setNow(new Date(time)));
    await advanceTimers();
  }

  return { ...result, runtime, services, store: runtime.store, advanceClockTo };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function openTab(name: string) {
  await press(name, 'tab');
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses the button that opens a picker, and confirms `HH:mm` or `YYYY-MM-DD` in the fake. */
export async function pickValue(buttonName: string | RegExp, value: string) {
  await press(buttonName);
  enterText('Picker value', value);
  await press('Done');
}
