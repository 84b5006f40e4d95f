import monthFile from '../../../test/fixtures/format-1/2027-01.json';
import mainFile from '../../../test/fixtures/format-1/main.json';
import { createTestRuntime, createTestServices } from '../../../test/support/createTestRuntime';
import { selectMainData } from '../selectors';

// The fixtures are files as format version 1 stores them. They never change.

function loadVersion1Files() {
  const services = createTestServices({ scenario: 'empty' });
  services.fileStore.writeFile('main.json', JSON.stringify(mainFile));
  services.fileStore.writeFile('2027-01.json', JSON.stringify(monthFile));
  return createTestRuntime({ services }).store.getState();
}

test('opens every field of a version 1 main file', () => {
  expect({ schemaVersion: 1, ...selectMainData(loadVersion1Files()) }).toEqual(mainFile);
});

test('opens every field of a version 1 month file', () => {
  expect({ schemaVersion: 1, ...loadVersion1Files().months['2027-01'] }).toEqual(monthFile);
});
