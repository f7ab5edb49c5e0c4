import { StorageError } from '@/core/storage/storageError';
import { openDatabase } from '@/db/database';
import type { CountRepository } from '@/repositories/countRepository';
import { createRepository, type IdsAndTime } from '@/repositories/createRepository';

import { rawSql } from './nodeSql';

export interface MemoryRepository extends CountRepository {
  throwOnWrite: boolean;
  /** Awaited before each call, to delay or fail it. Later calls wait behind it. */
  beforeWork(kind: 'read' | 'write'): Promise<void>;
  close(): Promise<void>;
}

const WRITES = /^(upsert|undo|redo|move|edit|delete|remember|clear|wipe|mark|trim)/;

/** The shipped repository on a database in memory. It answers within microtasks, so it needs no clock. */
export function createMemoryRepository(source: IdsAndTime): MemoryRepository {
  const opened = openDatabase(rawSql(':memory:'));
  const { revision, ...calls } = createRepository(
    { run: async (work) => (await opened).run(work) },
    source,
  );
  let lastCall: Promise<unknown> = opened;

  function withHooks(name: string, call: (...values: never[]) => Promise<unknown>): typeof call {
    const kind = WRITES.test(name) ? 'write' : 'read';
    return (...values) => {
      const result = lastCall.then(async () => {
        await repository.beforeWork(kind);
        if (kind === 'write' && repository.throwOnWrite) throw new StorageError('full');
        return call(...values);
      });
      lastCall = result.catch(() => {});
      return result;
    };
  }

  const hooked = Object.entries(calls).map(([name, call]) => [name, withHooks(name, call)]);
  const repository: MemoryRepository = {
    ...(Object.fromEntries(hooked) as typeof calls),
    revision,
    throwOnWrite: false,
    beforeWork: async () => {},
    close: async () => (await opened).close(),
  };
  return repository;
}
