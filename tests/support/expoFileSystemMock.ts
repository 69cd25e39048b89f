/** The part of expo-file-system that the app uses, with the library's failure modes. */
export const fileContents = new Map<string, Uint8Array>();
export const directoryUris = new Set<string>();

type PathPart = string | { uri: string };

function joinPath(...parts: PathPart[]) {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export const FileMode = { Append: 'wa' };

export const Paths = { document: 'file:///documents', cache: 'file:///cache', join: joinPath };

export class File {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(...parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return fileContents.get(this.uri)!;
  }

  create(options?: { overwrite: boolean }) {
    if (!directoryUris.has(this.uri.replace(/\/[^/]*$/, '')))
      throw new Error(`ENOENT: ${this.uri}`);
    if (this.exists && !options?.overwrite) throw new Error(`EEXIST: ${this.uri}`);
    fileContents.set(this.uri, new Uint8Array());
  }

  open() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return {
      writeBytes: (bytes: Uint8Array) =>
        fileContents.set(this.uri, Uint8Array.from([...fileContents.get(this.uri)!, ...bytes])),
      close() {},
    };
  }

  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }

  async move(target: File) {
    target.create();
    fileContents.set(target.uri, await this.bytes());
    this.delete();
  }
}

export class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(...parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create(options?: { idempotent: boolean }) {
    if (this.exists && !options?.idempotent) throw new Error(`EEXIST: ${this.uri}`);
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return [...fileContents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}
