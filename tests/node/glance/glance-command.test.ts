import { spawnSync } from 'node:child_process';

function runGlance(input) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'release/commands/glance.ts'], {
    input,
    encoding: 'utf8',
  });
}

test('reads a file with a byte order mark, CRLF and blank lines', () => {
  const { stdout } = runGlance('\ufeff{"id":"a","text":"Gout."}\r\n\r\n{"id":2,"text":""}\r\n');
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { id: 'a', passages: [{ start: 0, end: 5, badges: [{ label: 'Gout', start: 0, end: 4 }] }] },
    { id: 2, passages: [] },
  ]);
});

test('keeps a Unicode line separator inside a text', () => {
  expect(runGlance('{"id":"a","text":"multiple\u2028myeloma"}').stdout).toContain(
    'Multiple myeloma',
  );
});

test.each([
  ['malformed JSON', '{"id":', /line 2: .*JSON/],
  ['a missing text', '{"id":"a"}', /line 2: text/],
  [
    'an oversized text',
    JSON.stringify({ id: 'a', text: 'a'.repeat(1_000_001) }),
    /line 2: text: exceeds/,
  ],
])('fails on %s and names the line', (_, line, message) => {
  expect(runGlance(`\n${line}\n`)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});
