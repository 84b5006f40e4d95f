import { logWater } from './logActions';
import { completeOnboarding } from './profileActions';
import { selectFirstUseDay, selectTodaySummary } from './selectors';
import { deleteStoredData, saveStore } from './storageActions';
import { createTestRuntime, createTestServices } from '../../test/support/createTestRuntime';
import { loadDaySummary, logWaterAt } from '../../test/support/storeFixtures';

const MONTH_FILE = '2027-01.json';

/** Saves 250 ml and then 500 ml, so the month file holds 750 ml and its previous copy 250 ml. */
function createServicesWithTwoSaves() {
  const { store, services } = createTestRuntime();
  for (const amountMl of [250, 500]) {
    logWater(store, amountMl);
    saveStore(store);
  }
  return services;
}

function truncateFiles(services, ...fileNames) {
  const { files } = services.fileStore;
  fileNames.forEach((name) => files.set(name, files.get(name).slice(0, 40)));
}

const restart = (services) => createTestRuntime({ services }).store;
const getWaterMl = (store) => selectTodaySummary(store.getState()).waterMl;

describe('saving', () => {
  test('restores saved logs after a restart', () => {
    expect(getWaterMl(restart(createServicesWithTwoSaves()))).toBe(750);
  });

  test('writes nothing when no data changed', () => {
    const services = createServicesWithTwoSaves();
    services.fileStore.writtenByteCount = 0;
    saveStore(restart(services));
    expect(services.fileStore.writtenByteCount).toBe(0);
  });

  test('writes schemaVersion 1 to every file', () => {
    const { files } = createServicesWithTwoSaves().fileStore;
    expect(
      new Set([...files.values()].map((content) => JSON.parse(content).schemaVersion)),
    ).toEqual(new Set([1]));
  });

  test('keeps the saved logs when the disk is full', () => {
    const services = createServicesWithTwoSaves();
    const store = restart(services);
    services.fileStore.isDiskFull = true;
    logWater(store, 150);
    saveStore(store);
    expect(getWaterMl(restart(services))).toBe(750);
  });
});

describe('a corrupt file', () => {
  test('is replaced by its previous copy', () => {
    const services = createServicesWithTwoSaves();
    truncateFiles(services, MONTH_FILE);
    expect(getWaterMl(restart(services))).toBe(250);
  });

  test('is quarantined with its content', () => {
    const services = createServicesWithTwoSaves();
    services.fileStore.files.set(MONTH_FILE, '{"schemaVersion":1,"logs":7}');
    saveStore(restart(services));
    expect(services.fileStore.files.get('2027-01.json.corrupt-1')).toBe(
      '{"schemaVersion":1,"logs":7}',
    );
  });

  test.each([
    ['restored', [MONTH_FILE]],
    ['lost', ['main.json', 'main.json.previous']],
  ])('is still reported as %s by the next process', (expected, fileNames) => {
    const services = createServicesWithTwoSaves();
    truncateFiles(services, ...fileNames);
    saveStore(restart(services));
    expect(restart(services).getState().recovery).toBe(expected);
  });

  test('leads to onboarding when no valid profile is left', () => {
    const services = createServicesWithTwoSaves();
    truncateFiles(services, 'main.json', 'main.json.previous');
    expect(restart(services).getState()).toMatchObject({
      profile: { onboarded: false },
      recovery: 'lost',
    });
  });

  test('leaves the intact month files reachable after onboarding again', () => {
    const services = createTestServices({ scenario: 'typical' });
    truncateFiles(services, 'main.json', 'main.json.previous');
    const store = restart(services);
    completeOnboarding(store, {});
    expect(selectFirstUseDay(store.getState())).toBe('2026-11-02');
  });
});

describe.each(['main.json', MONTH_FILE])('%s', (fileName) => {
  test.each([
    ['unreadable', ({ fileStore }) => fileStore.unreadableFileNames.add(fileName)],
    ['newerVersion', ({ fileStore }) => fileStore.files.set(fileName, '{"schemaVersion":2}')],
  ])('is not overwritten when the read failure is %s', (reason, causeFailure) => {
    const services = createServicesWithTwoSaves();
    causeFailure(services);
    const expectedFiles = new Map(services.fileStore.files);

    const store = restart(services);
    logWater(store, 150);
    saveStore(store);

    expect(store.getState().readFailure).toBe(reason);
    expect(services.fileStore.files).toEqual(expectedFiles);
  });
});

test('does not overwrite an unreadable earlier month with a back-dated log', () => {
  const { store, services } = createTestRuntime({ scenario: 'one-year' });
  services.fileStore.unreadableFileNames.add('2026-06.json');
  logWaterAt(store, 500, '2026-06-15T21:00');
  saveStore(store);
  services.fileStore.unreadableFileNames.clear();
  expect(loadDaySummary(restart(services), '2026-06-15').logs).toHaveLength(25);
});

test('deletes previous copies and quarantined files with the data', () => {
  const services = createServicesWithTwoSaves();
  truncateFiles(services, MONTH_FILE);
  const store = restart(services);
  deleteStoredData(store);
  saveStore(store);
  expect(services.fileStore.listFileNames()).toEqual([]);
});
