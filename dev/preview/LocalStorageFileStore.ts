import { MemoryFileStore } from '../fakes/MemoryFileStore';

const STORAGE_KEY = 'brimful-files';

/** Mirrors the files to `localStorage`, so that they survive a reload. */
export class LocalStorageFileStore extends MemoryFileStore {
  constructor() {
    super(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as [string, string][]);
  }

  protected override handleFilesChanged(): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify([...this.files]));
  }
}
