import {
  isIos,
  never,
  permissionAnswer,
  phone,
  readFile,
  writeFile,
} from '../__tests__/support/phone';

const join = ([base, ...names]) => [base.uri ?? base, ...names.map(encodeURI)].join('/');

export const Paths = {
  document: { uri: 'file:///documents' },
  cache: { uri: 'file:///cache' },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get contents() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return phone.folders.has(this.uri) || this.contents.length > 0;
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory exists');
    phone.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such directory');
    return this.contents.map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    phone.folders.delete(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
    if (!(isIos ? /^file:/ : /^(file|content):/).test(this.uri)) throw new Error('Not a file uri');
  }
  get name() {
    return decodeURI(this.uri.split('/').at(-1));
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  async bytes() {
    return readFile(this.uri);
  }
  write(bytes) {
    if (!this.parentDirectory.exists) throw new Error('No such directory');
    writeFile(this.uri, bytes);
  }
  create() {
    if (this.exists) throw new Error('The file exists');
    this.write([]);
  }
  open() {
    const writeBytes = (bytes) => this.write(Buffer.concat([readFile(this.uri), bytes]));
    return { writeBytes, close() {} };
  }
  copySync(destination) {
    if (destination.exists) throw new Error('The destination exists');
    destination.write(readFile(this.uri));
  }
  async copy(destination) {
    this.copySync(destination);
  }
  moveSync(destination) {
    this.copySync(destination);
    this.delete();
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }
}

export const legacy = {
  async copyAsync({ from, to }) {
    if (!permissionAnswer('photos').granted) await never();
    if (phone.files.has(to)) throw new Error('The destination exists');
    new File(to).write(readFile(from));
  },
};
