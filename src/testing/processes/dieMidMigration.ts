import { openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { connectInNode } from '@/testing/nodeSql';

/** The small cache makes the unfinished change spill to disk. */
const REWRITE =
  'PRAGMA cache_size = 5; UPDATE records SET quantity = 0; DROP INDEX records_recency';

const sql = connectInNode(process.argv[2] ?? '');
const dying = {
  ...sql,
  async execAsync(source: string): Promise<void> {
    await sql.execAsync(source);
    if (source === REWRITE) process.kill(process.pid, 'SIGKILL');
  },
};

void openDatabase(dying, [...MIGRATIONS, REWRITE]);
