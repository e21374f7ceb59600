/** The contents of every file, by URI. */
export const files = new Map<string, string>();

const directories = new Set<string>();

/** The next call of the named operation throws. A failing `write` leaves part of its text. */
export const failingOperations = new Set<'createDirectory' | 'write' | 'move'>();

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  failingOperations.clear();
}

type PathPart = string | { uri: string };

function joinUri(parts: PathPart[]): string {
  const uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
  return uri;
}

// The classes below follow expo-file-system: `delete` throws for a missing entry, and `move` throws
// for a missing directory or an existing destination, and changes the object's `uri`.

export class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinUri(parts);
  }

  private listFileUris(): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return directories.has(this.uri) || this.listFileUris().length > 0;
  }

  create({ idempotent = false } = {}): void {
    if (failingOperations.delete('createDirectory')) throw new Error('Injected create failure');
    if (this.exists && !idempotent) throw new Error(`Directory exists: ${this.uri}`);
    directories.add(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Directory is missing: ${this.uri}`);
    directories.delete(this.uri);
    this.listFileUris().forEach((uri) => files.delete(uri));
  }
}

export class File {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinUri(parts);
  }

  get exists(): boolean {
    return files.has(this.uri);
  }

  write(bytes: Uint8Array): void {
    const text = Buffer.from(bytes).toString();
    const isFailing = failingOperations.delete('write');
    files.set(this.uri, isFailing ? text.slice(0, 1) : text);
    if (isFailing) throw new Error('Injected write failure');
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (failingOperations.delete('move')) throw new Error('Injected move failure');
    const text = files.get(this.uri);
    const parentUri = destination.uri.slice(0, destination.uri.lastIndexOf('/'));
    if (text === undefined || !directories.has(parentUri) || (destination.exists && !overwrite)) {
      throw new Error(`Cannot move ${this.uri} to ${destination.uri}`);
    }
    files.delete(this.uri);
    files.set(destination.uri, text);
    this.uri = destination.uri;
  }

  delete(): void {
    if (!files.delete(this.uri)) throw new Error(`File is missing: ${this.uri}`);
  }
}

export const Paths = { cache: new Directory('file:///cache') };
