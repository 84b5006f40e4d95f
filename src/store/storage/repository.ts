import type { z } from 'zod/v3';
import { shallow } from 'zustand/vanilla/shallow';

import { EMPTY_MONTH, type LoadedMonths, type MonthData } from '@/domain/history';
import type { MonthKey } from '@/domain/model';
import type { FileStore } from '@/services/fileStore';

import {
  getMonthFileName,
  MAIN_FILE_NAME,
  type MainData,
  mainDataSchema,
  monthDataSchema,
  parseMonthFileName,
  type Recovery,
  serializeFile,
} from './format';
import { getQuarantineName, readDataFile, wrapReadErrors } from './readDataFile';
import { completeTransaction, replaceFiles } from './transaction';

/** Maps the store's data to files. The read methods throw `StorageReadError`. */
export interface Repository {
  /** Completes an interrupted save, so it must precede every other call. */
  readMainData(): MainData | null;
  readMonth(month: MonthKey): MonthData;
  /** Lists the months that have a file, in no particular order. */
  listMonths(): MonthKey[];
  /** Writes the files whose data changed since it was read or saved, as one transaction. */
  save(mainData: MainData, months: LoadedMonths): void;
  deleteAll(): void;
}

export function createRepository(
  fileStore: FileStore,
  onRecovery: (recovery: Recovery) => void,
): Repository {
  let savedMainData: MainData | null = null;
  // Every change creates a new month object, so identity tells which months are on disk.
  const savedMonths = new WeakSet<MonthData>([EMPTY_MONTH]);

  function readFile<Data>(fileName: string, schema: z.ZodType<Data>): Data | null {
    const { data, recovery } = readDataFile(fileStore, fileName, schema);
    if (recovery) onRecovery(recovery);
    return data;
  }

  return {
    readMainData() {
      wrapReadErrors(MAIN_FILE_NAME, () => completeTransaction(fileStore));
      savedMainData = readFile(MAIN_FILE_NAME, mainDataSchema);
      // A lost main file cannot record its own loss, so its quarantined copy stands for that.
      const isLost = !savedMainData && fileStore.hasFile(getQuarantineName(MAIN_FILE_NAME, 1));
      if (isLost) onRecovery('lost');
      return savedMainData;
    },

    readMonth(month) {
      const data = readFile(getMonthFileName(month), monthDataSchema) ?? EMPTY_MONTH;
      savedMonths.add(data);
      return data;
    },

    listMonths() {
      const fileNames = wrapReadErrors('the data directory', () => fileStore.listFileNames());
      return fileNames.flatMap((fileName) => parseMonthFileName(fileName) ?? []);
    },

    save(mainData, months) {
      const contents = new Map<string, string>();
      if (!shallow(mainData, savedMainData)) contents.set(MAIN_FILE_NAME, serializeFile(mainData));
      for (const [month, data] of Object.entries(months)) {
        if (data && !savedMonths.has(data)) {
          contents.set(getMonthFileName(month), serializeFile(data));
        }
      }
      if (contents.size === 0) return;

      // A save that fails after its commit point still takes effect, so the main file on disk is
      // unknown until `replaceFiles` returns.
      if (contents.has(MAIN_FILE_NAME)) savedMainData = null;
      replaceFiles(fileStore, contents);
      savedMainData = mainData;
      Object.values(months).forEach((data) => data && savedMonths.add(data));
    },

    deleteAll() {
      // The main file goes last: an interrupted deletion must not look like a finished one.
      const otherNames = fileStore.listFileNames().filter((name) => name !== MAIN_FILE_NAME);
      [...otherNames, MAIN_FILE_NAME].forEach((name) => fileStore.deleteFile(name));
      savedMainData = null;
    },
  };
}
