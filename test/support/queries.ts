import { screen } from 'expo-router/testing-library';

/** Returns what the vessel on Today announces, such as "250 of 2,800 ml". */
export function getVesselText() {
  return screen.getByRole('progressbar', { name: 'Water' }).props['aria-valuetext'];
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
