import { z } from 'zod/v3';

import type { FileStore } from '@/services/fileStore';

import { parseFile, serializeFile } from './format';

// A save replaces several files as one transaction. The new contents go to temporary files, and
// then a journal names them. A complete journal is the commit point: after a crash before it the
// old files stand, and after a crash beyond it `completeTransaction` finishes the renames.

const JOURNAL_FILE_NAME = 'journal.json';
const journalSchema = z.object({ fileNames: z.array(z.string()) });

export function getPreviousCopyName(fileName: string): string {
  return `${fileName}.previous`;
}

function getTemporaryName(fileName: string): string {
  return `${fileName}.tmp`;
}

function promoteTemporaryFile(fileStore: FileStore, fileName: string): void {
  if (!fileStore.hasFile(getTemporaryName(fileName))) return;
  if (fileStore.hasFile(fileName)) {
    fileStore.deleteFile(getPreviousCopyName(fileName));
    fileStore.renameFile(fileName, getPreviousCopyName(fileName));
  }
  fileStore.renameFile(getTemporaryName(fileName), fileName);
}

/** Finishes a committed transaction, or discards a truncated journal. Idempotent. */
export function completeTransaction(fileStore: FileStore): void {
  if (!fileStore.hasFile(JOURNAL_FILE_NAME)) return;
  const journal = parseFile(fileStore.readFile(JOURNAL_FILE_NAME), journalSchema);
  if (journal.status === 'newerVersion') {
    throw new Error(`${JOURNAL_FILE_NAME} has a newer schemaVersion`);
  }
  if (journal.status === 'valid') {
    journal.data.fileNames.forEach((fileName) => promoteTemporaryFile(fileStore, fileName));
  }
  fileStore.deleteFile(JOURNAL_FILE_NAME);
}

/** Replaces every file in `contents`, which is keyed by file name, or none of them. */
export function replaceFiles(fileStore: FileStore, contents: ReadonlyMap<string, string>): void {
  // A journal left by a failed save must not name the temporary files written below.
  completeTransaction(fileStore);
  contents.forEach((content, fileName) => fileStore.writeFile(getTemporaryName(fileName), content));
  fileStore.writeFile(JOURNAL_FILE_NAME, serializeFile({ fileNames: [...contents.keys()] }));
  completeTransaction(fileStore);
}
