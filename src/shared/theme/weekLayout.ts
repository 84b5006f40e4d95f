import { StyleSheet } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/periods';

import { MIN_TOUCH_SIZE } from './metrics';

const MIN_ROW_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;
const CARD_BORDER_WIDTH = 1;

/** Keeps seven day columns at the minimum touch size, by narrowing the gutters on a small phone. */
export const weekLayout = StyleSheet.create({
  /** For a card that holds a `row`, or for the container of such cards. */
  container: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_ROW_WIDTH + 2 * CARD_BORDER_WIDTH,
  },
  /** Its card must have no horizontal padding. */
  row: { flexDirection: 'row', alignSelf: 'center', width: '93%', minWidth: MIN_ROW_WIDTH },
  /** Yoga adds flex space on top of `minWidth`, so blank columns need that of the touchable ones. */
  column: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
