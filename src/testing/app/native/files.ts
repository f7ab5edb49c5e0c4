import * as fs from 'node:fs';
import { basename, join } from 'node:path';

import { Platform } from 'react-native';

import { phone } from '../phone';

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? decodeURI(part.replace('file://', ''))));
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    if (phone.undeletable) throw new Error('Unable to delete');
    fs.rmSync(this.uri, { recursive: true });
  }
}

class File extends Entry {
  /** FileSystemFile.swift ignores what `createFile` answers. FileSystemFile.kt throws. */
  create() {
    if (phone.cannotCreateFiles && Platform.OS === 'ios') return;
    if (phone.cannotCreateFiles) throw new Error('Unable to create file or directory');
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  write(bytes) {
    fs.writeFileSync(this.uri, phone.diskFull || phone.writesShort ? bytes.slice(0, 10) : bytes);
    if (phone.diskFull) throw new Error('No space left on device');
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.pickedFolder) return new Directory(phone.pickedFolder);
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }
  create({ intermediates }) {
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }
  createFile(name) {
    // Android's FileUtils.buildUniqueFile numbers a name that is taken.
    const file = new File(this, name);
    if (file.exists) return this.createFile(name.replace('.csv', ' (1).csv'));
    file.create();
    return file;
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    get cache() {
      return join(phone.folder, 'cache');
    },
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    phone.shared.push({ uri, ...options, text: fs.readFileSync(uri, 'utf8') });
  },
};
