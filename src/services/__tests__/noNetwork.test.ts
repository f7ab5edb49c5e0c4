import { spawnSync } from 'node:child_process';

const BREACHES = [
  "import 'expo/fetch';",
  "fetch('/');",
  "globalThis.fetch('/');",
  'new XMLHttpRequest();',
  "new WebSocket('/');",
  "navigator.sendBeacon('/');",
  "File.downloadFileAsync('/');",
  "console.log('5012345678900');",
];

test('the linter bars network calls and logging from the source', () => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/services/leak.ts',
      '--format=json',
    ],
    { input: BREACHES.join('\n'), encoding: 'utf8' },
  );
  const barred = JSON.parse(stdout)[0].messages.filter((m) =>
    /^no-(restricted|console)/.test(m.ruleId),
  );
  expect(barred.map((message) => BREACHES[message.line - 1])).toEqual(BREACHES);
});
