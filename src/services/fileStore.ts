/** A flat directory of text files. Every method throws when the file system fails. */
export interface FileStore {
  listFileNames(): string[];
  hasFile(name: string): boolean;
  readFile(name: string): string;
  /** Not atomic: a crash can leave a truncated file. */
  writeFile(name: string, content: string): void;
  /** `targetName` must not exist. */
  renameFile(sourceName: string, targetName: string): void;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): void;
}
