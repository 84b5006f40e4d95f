import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers } from './renderApp';

async function drag(
  gestureId: string,
  translation: { translationX?: number; translationY?: number },
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { state: State.END, ...translation },
    ]),
  );
  await advanceTimers();
}

export async function swipeVesselUp(distance = 80) {
  await drag('vessel-swipe', { translationY: -distance });
}

export async function swipeSupplement(name: string, direction: 'left' | 'right', distance = 120) {
  await drag(`swipe-${name}`, { translationX: direction === 'right' ? distance : -distance });
}
