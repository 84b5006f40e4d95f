import type { FileStore } from '@/services/fileStore';

/** A `FileStore` in memory, with fault injection and I/O counters. */
export class MemoryFileStore implements FileStore {
  readonly files: Map<string, string>;
  readonly unreadableFileNames = new Set<string>();
  isDiskFull = false;
  /** After this many mutations, every further one fails, as if the process had been killed. */
  remainingMutationCount = Infinity;
  readByteCount = 0;
  writtenByteCount = 0;

  constructor(files: Iterable<[string, string]> = []) {
    this.files = new Map(files);
  }

  listFileNames(): string[] {
    return [...this.files.keys()];
  }

  hasFile(name: string): boolean {
    return this.files.has(name);
  }

  readFile(name: string): string {
    const content = this.files.get(name);
    if (content === undefined) throw new Error(`file ${name} does not exist`);
    if (this.unreadableFileNames.has(name)) throw new Error(`file ${name} is not readable`);
    this.readByteCount += content.length;
    return content;
  }

  writeFile(name: string, content: string): void {
    if (this.isDiskFull || this.remainingMutationCount === 0) {
      this.files.set(name, content.slice(0, content.length / 2));
    }
    this.countMutation();
    if (this.isDiskFull) throw new Error(`no space left to write ${name}`);
    this.files.set(name, content);
    this.writtenByteCount += content.length;
    this.handleFilesChanged();
  }

  renameFile(sourceName: string, targetName: string): void {
    this.countMutation();
    const content = this.files.get(sourceName);
    if (content === undefined) throw new Error(`file ${sourceName} does not exist`);
    if (this.files.has(targetName)) throw new Error(`file ${targetName} already exists`);
    this.files.delete(sourceName);
    this.files.set(targetName, content);
    this.handleFilesChanged();
  }

  deleteFile(name: string): void {
    this.countMutation();
    this.files.delete(name);
    this.handleFilesChanged();
  }

  protected handleFilesChanged(): void {}

  private countMutation(): void {
    this.remainingMutationCount -= 1;
    if (this.remainingMutationCount < 0) throw new Error('simulated crash');
  }
}
