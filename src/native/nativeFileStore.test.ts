import { logWater } from '@/store/logActions';
import { completeOnboarding } from '@/store/profileActions';
import { selectTodaySummary } from '@/store/selectors';
import { deleteStoredData, saveStore } from '@/store/storageActions';

import { createNativeFileStore } from './nativeFileStore';
import { createTestRuntime, createTestServices } from '../../test/support/createTestRuntime';
import { resetFileSystem } from '../../test/support/doubles/expoFileSystem';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../test/support/doubles/expoFileSystem'),
);

beforeEach(resetFileSystem);

function startStore() {
  const services = {
    ...createTestServices({ scenario: 'empty' }),
    fileStore: createNativeFileStore('brimful'),
  };
  return createTestRuntime({ services }).store;
}

function saveThreeLogs() {
  const store = startStore();
  completeOnboarding(store, {});
  for (const amountMl of [150, 250, 500]) {
    logWater(store, amountMl);
    saveStore(store);
  }
  return store;
}

test('lists no files before the directory exists', () => {
  expect(createNativeFileStore('brimful').listFileNames()).toEqual([]);
});

test('restores the data of repeated saves', () => {
  saveThreeLogs();
  expect(selectTodaySummary(startStore().getState()).waterMl).toBe(900);
});

test('leaves no temporary file or journal after a save', () => {
  saveThreeLogs();
  expect(createNativeFileStore('brimful').listFileNames().sort()).toEqual([
    '2027-01.json',
    '2027-01.json.previous',
    'main.json',
  ]);
});

test('deletes every file', () => {
  deleteStoredData(saveThreeLogs());
  expect(createNativeFileStore('brimful').listFileNames()).toEqual([]);
});
