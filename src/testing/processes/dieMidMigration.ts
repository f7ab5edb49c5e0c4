import { openDatabase } from '@/db/database';
import { withPreparedStatements } from '@/db/sql';
import { connectInNode } from '@/testing/nodeSql';

/** Upgrades a file, and is killed just before the first statement that starts with some words. */
const [file = '', fatal = ''] = process.argv.slice(2);

const connection = connectInNode(file, async (source) => {
  // A small cache makes the unfinished change spill to disk.
  if (source.startsWith('BEGIN')) await connection.execAsync('PRAGMA cache_size = 5');
  if (source.startsWith(fatal)) process.kill(process.pid, 'SIGKILL');
});

void openDatabase(withPreparedStatements(connection));
