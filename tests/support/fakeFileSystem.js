/** The part of expo-file-system that the adapters use, on the Map `files` of URI to contents. */
export const files = new Map();

const directories = new Set();

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Path {
  get exists() {
    return directories.has(this.uri);
  }

  delete() {
    [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).forEach((uri) => files.delete(uri));
    directories.delete(this.uri);
  }

  create({ idempotent } = {}) {
    if (directories.has(this.uri) && !idempotent) throw new Error(`directory ${this.uri} exists`);
    directories.add(this.uri);
  }
}

export class File extends Path {
  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return files.has(this.uri);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`file ${this.uri} does not exist`);
  }

  async base64() {
    return btoa(files.get(this.uri));
  }

  async copy(target) {
    files.set(target.uri, files.get(this.uri));
  }

  async move(destination, { overwrite } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    const parentUri = target.uri.slice(0, -target.name.length - 1);
    if (!directories.has(parentUri)) throw new Error(`directory ${parentUri} does not exist`);
    if (target.exists && !overwrite) throw new Error(`file ${target.uri} exists`);
    files.set(target.uri, files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };

export const resetFileSystem = () => {
  files.clear();
  directories.clear();
  Object.values(Paths).forEach((directory) => directory.create());
};
