import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './renderApp';

/** FlashList recycles views, so the order on screen is that of their offsets, not of the tree. */
function getListOffset(element) {
  let cell = element;
  while (cell.props.style?.top === undefined) cell = cell.parent;
  return cell.props.style.top;
}

function listLabels(role: string, name: RegExp) {
  return screen
    .queryAllByRole(role, { name })
    .sort((left, right) => getListOffset(left) - getListOffset(right))
    .map((element) => element.props.accessibilityLabel ?? element.props['aria-label']);
}

/** Lists the labels of History's mounted log rows, top first. */
export function listRowLabels() {
  return listLabels('button', /^.+, \d\d?:\d\d.*, \d/);
}

/** Lists the labels of History's mounted day headings, top first. */
export function listHeadingLabels() {
  return listLabels('heading', / of water/);
}

export async function scrollHistoryTo(offset: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 390, height: offset + 600 },
    layoutMeasurement: { width: 390, height: 600 },
  };
  fireEvent.scroll(screen.getByTestId('history-list'), { nativeEvent });
  await advanceTimers();
}
