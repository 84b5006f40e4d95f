// A double of expo-file-system with the behaviour of its native code: `write` needs the parent
// directory, `rename` fails on an existing target and changes the object's URI, and `delete`,
// `list` and `create` throw instead of doing nothing.

const files = new Map<string, string>();
const directories = new Set<string>();

export const Paths = { document: { uri: 'file:///documents' } };

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

class Entry {
  uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentUri() {
    return this.uri.slice(0, this.uri.lastIndexOf('/'));
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }

  write(content: string) {
    if (!directories.has(this.parentUri)) throw new Error(`${this.parentUri} does not exist`);
    files.set(this.uri, content);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  rename(newName: string) {
    const targetUri = `${this.parentUri}/${newName}`;
    if (files.has(targetUri)) throw new Error(`${targetUri} already exists`);
    files.set(targetUri, this.textSync());
    this.delete();
    this.uri = targetUri;
  }
}

export class Directory extends Entry {
  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }
}
