import * as fs from 'node:fs';
import { join } from 'node:path';

import { useCallback, useEffect, useState } from 'react';

import { connectInNode } from '@/testing/nodeSql';

import { phone } from './phone';

/** Real SQLite on a real file. */
export const sqlite = {
  async openDatabaseAsync(name) {
    const sql = (phone.connection = connectInNode(join(phone.folder, name)));
    const guarded = (call) => async (source, bindings) => {
      await phone.beforeSql(source, bindings);
      if (phone.diskFull && /^\s*(INSERT|UPDATE|DELETE|REPLACE)/.test(source)) {
        throw new Error('database or disk is full');
      }
      return call(source, bindings);
    };
    return Object.fromEntries(Object.entries(sql).map(([method, call]) => [method, guarded(call)]));
  },
};

const permissionOf = (status) => ({ status, granted: status === 'granted' });

export const camera = {
  CameraView(props) {
    useEffect(() => void (phone.cameraStarts += 1), []);
    useEffect(() => {
      phone.camera = props;
      return () => void (phone.camera = null);
    });
    return null;
  },
  /** Like the real hook, it reads once unless it is asked again. */
  useCameraPermissions() {
    const [permission, setPermission] = useState(() => permissionOf(phone.permission));
    const reread = useCallback(async () => setPermission(permissionOf(phone.permission)), []);
    const request = () => {
      phone.permission = phone.answerToRequest;
      return reread();
    };
    return [permission, request, reread];
  },
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      phone.awake = true;
      return () => void (phone.awake = false);
    }, []);
  },
};

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export const fileSystem = {
  Paths: {
    get cache() {
      return join(phone.folder, 'cache');
    },
  },
  Directory: class extends Entry {
    create({ intermediates }) {
      fs.mkdirSync(this.uri, { recursive: intermediates });
    }
  },
  File: class extends Entry {
    create() {
      fs.writeFileSync(this.uri, '', { flag: 'wx' });
    }
    write(bytes) {
      fs.writeFileSync(this.uri, phone.diskFull ? bytes.slice(0, 10) : bytes);
      if (phone.diskFull) throw new Error('No space left on device');
    }
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    phone.shared.push({ uri, ...options, text: fs.readFileSync(uri, 'utf8') });
  },
};
