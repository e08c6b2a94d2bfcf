import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { openReleasedDatabase } from '@evenbrief/dev/testing/released/openReleasedDatabase';

const context = await openReleasedDatabase();
after(context.close);
const { DATABASE_URL, MEDIA_DIR } = context.settings;

function admin(...args: string[]): Promise<{ code: unknown; output: string }> {
  const command = [join(import.meta.dirname, 'admin.ts'), ...args];
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      command,
      { env: { DATABASE_URL, MEDIA_DIR } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr })
    );
  });
}

test('a story of the first release is corrected from the command line, and its text stays text', async () => {
  const { rows } = await context.db.execute(String.raw`
    update stories set headline = E'Bridge\x1b[2J\u009b\u202e\nfalls'
    where id = (select id from stories where withdrawn_at is null and jsonb_array_length(facts) > 2 order by id limit 1)
    returning id, facts`);
  const [{ id, facts }] = rows;
  const changes = await Promise.all([
    admin('stories', 'drop', id, '2'),
    admin('stories', 'relabel', id, '--category', 'Sport', '--country', 'uk', '--thread', 'None'),
  ]);
  assert.deepEqual(
    changes.map(({ code }) => code),
    [0, 0],
    JSON.stringify(changes)
  );

  const [list, json, why] = await Promise.all([
    admin('stories', 'list', '--state', 'Published', '--limit', '999'),
    admin('stories', 'list', '--json', '--limit', '999'),
    admin('stories', 'why', id),
  ]);
  assert.match(list.output, new RegExp(`${id} .* GB sports +Bridge.*falls`));
  assert.match(why.output, /Thread: none.*Set by the operator: .*dropped it/s);
  assert.ok(why.output.includes(`2. ${facts[2]}`));
  for (const { output } of [list, json, why]) {
    assert.doesNotMatch(output.replaceAll('\n', ''), /[\p{Cc}\p{Bidi_Control}]/u);
  }
});

test('a failed check ends with a non-zero code', async () => {
  const { code, output } = await admin('check', '--skip', 'feeds,local-models');
  assert.equal(code, 1);
  assert.match(output, /database: ok.*MODEL_URL is not set.*To mend: model\./s);
});
