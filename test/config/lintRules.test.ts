import { spawnSync } from 'node:child_process';

const FORBIDDEN_LINES = [
  "import '../features/session/useProfile';",
  "import '../../dev/shared/devApi';",
  'export const storage = localStorage;',
  "export const rules = new Intl.PluralRules('es');",
  "export const color = '#FF0000';",
  'export const parts = new Intl.DateTimeFormat().formatToParts();',
  'export const isDevelopment = __DEV__;',
];

let reportedLines: (string | undefined)[];

beforeAll(() => {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format', 'json', '--stdin', '--stdin-filename', 'src/components/Sample.ts'],
    {
      input: FORBIDDEN_LINES.join('\n'),
      encoding: 'utf8',
    },
  );
  const messages: { ruleId: string; line: number }[] = JSON.parse(stdout)[0].messages;
  reportedLines = messages
    .filter(({ ruleId }) => ruleId.startsWith('no-restricted-'))
    .map(({ line }) => FORBIDDEN_LINES[line - 1]);
});

it.each(FORBIDDEN_LINES)('rejects in src/components: %s', (line) => {
  expect(reportedLines).toContain(line);
});
