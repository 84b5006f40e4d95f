import type { z } from 'zod/v3';

import type { FileStore } from '@/services/fileStore';

import { parseFile, type Recovery } from './format';
import { getPreviousCopyName } from './transaction';

export type ReadFailure = 'unreadable' | 'newerVersion';

export class StorageReadError extends Error {
  readonly reason: ReadFailure;

  constructor(reason: ReadFailure, fileName: string, cause?: unknown) {
    super(`cannot load ${fileName}: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Runs `read`, and reports a file system failure as a `StorageReadError` for `fileName`. */
export function wrapReadErrors<Result>(fileName: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (error instanceof StorageReadError) throw error;
    throw new StorageReadError('unreadable', fileName, error);
  }
}

export function getQuarantineName(fileName: string, index: number): string {
  return `${fileName}.corrupt-${index}`;
}

function quarantineFile(fileStore: FileStore, fileName: string): void {
  let index = 1;
  while (fileStore.hasFile(getQuarantineName(fileName, index))) index += 1;
  fileStore.renameFile(fileName, getQuarantineName(fileName, index));
}

/**
 * Reads `fileName`, or else its previous copy, and quarantines each corrupt one. `data` is null
 * when no valid copy exists. Throws `StorageReadError` for a file that must not be overwritten.
 */
export function readDataFile<Data>(
  fileStore: FileStore,
  fileName: string,
  schema: z.ZodType<Data>,
): { data: Data | null; recovery: Recovery | null } {
  return wrapReadErrors(fileName, () => {
    let hasCorruptCopy = false;
    for (const copyName of [fileName, getPreviousCopyName(fileName)]) {
      if (!fileStore.hasFile(copyName)) continue;
      const file = parseFile(fileStore.readFile(copyName), schema);
      if (file.status === 'newerVersion') throw new StorageReadError('newerVersion', copyName);
      if (file.status === 'valid') {
        return { data: file.data, recovery: hasCorruptCopy ? 'restored' : null };
      }
      quarantineFile(fileStore, copyName);
      hasCorruptCopy = true;
    }
    return { data: null, recovery: hasCorruptCopy ? 'lost' : null };
  });
}
