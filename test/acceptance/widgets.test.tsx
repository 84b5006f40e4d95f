import { act, screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestRuntime';
import { advanceTimers, openTab, press, renderApp } from '../support/renderApp';
import { ADD_250, createPhone } from '../support/widgets/createPhone';

test('check 10: a tap on +250 appears in History as a widget log', async () => {
  const { homeScreen, killProcess, services } = await createPhone();
  await homeScreen.press(ADD_250);
  killProcess();
  services.lifecycle.setActive(true);
  await renderApp({ services });
  await openTab('History');
  expect(screen.getByRole('button', { name: /Widget.*250 ml/i })).toBeOnTheScreen();
});

test('a drink logged on Today appears on the widget', async () => {
  const { services, readTotal } = await createPhone();
  services.lifecycle.setActive(true);
  await renderApp({ services });
  await press(/150 ml/);
  expect(readTotal()).toBe('150');
});

test('a tap made while the app is in the background appears on return', async () => {
  const { services } = await renderApp({ initialUrl: '/widgets' });
  act(() => services.lifecycle.setActive(false));
  services.widgetStore.append(250);
  act(() => services.lifecycle.setActive(true));
  await advanceTimers();
  expect(screen.getByLabelText('Small widget. Water today: 250 of 2,800 ml, 9%')).toBeOnTheScreen();
});

describe('the Widgets page', () => {
  async function renderWithPinning(isAccepted: boolean) {
    const services = createTestServices();
    services.widgetStore.requestPin = jest.fn(async () => isAccepted);
    return renderApp({ services, initialUrl: '/widgets' });
  }

  test('shows the iOS steps where a widget cannot be pinned', async () => {
    await renderApp({ initialUrl: '/widgets' });
    expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to home screen' })).toBeNull();
  });

  test('asks the launcher to add the widget', async () => {
    const { services } = await renderWithPinning(true);
    await press('Add to home screen');
    expect(services.widgetStore.requestPin).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('points to the steps when the launcher refuses', async () => {
    await renderWithPinning(false);
    await press('Add to home screen');
    expect(screen.getByRole('alert')).toHaveTextContent(/Follow the steps above/);
  });

  test('links to the quick-add amounts', async () => {
    await renderApp({ initialUrl: '/widgets' });
    await press('Button amounts, 250 ml and 500 ml');
    expect(screen).toHavePathname('/settings/quick-add');
  });
});
