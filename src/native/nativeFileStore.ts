import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/fileStore';

export function createNativeFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.document, directoryName);
  // `rename` changes the URI of the File that it is called on, so no File is kept.
  const getFile = (name: string): File => new File(directory, name);

  return {
    listFileNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    hasFile: (name) => getFile(name).exists,
    readFile: (name) => getFile(name).textSync(),
    writeFile(name, content) {
      directory.create({ idempotent: true });
      getFile(name).write(content);
    },
    renameFile: (sourceName, targetName) => getFile(sourceName).rename(targetName),
    deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}
