import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createModelProcesses } from './modelProcesses.ts';

const module = new URL(import.meta.resolve('@evenbrief/dev/testing/fickleTask'));

test('a busy model holds up no other, and closing ends it', async () => {
  const processes = createModelProcesses('');
  const voice = { module };
  await processes.run(voice, 'loaded');
  const stuck = Promise.allSettled([
    processes.run(voice, 'block'),
    processes.run(voice, 'waiting'),
  ]);

  assert.deepEqual(await processes.run({ module }, [Float32Array.of(1)]), [Float32Array.of(1)]);
  await processes.close();
  assert.deepEqual(
    (await stuck).map(({ status }) => status),
    ['rejected', 'rejected']
  );
});

test('an error or a killed process fails one call, and those behind it are answered', async (t) => {
  const processes = createModelProcesses('');
  t.after(processes.close);
  const task = { module };
  const outcomes = ['fail', 'die', 'next'].map((input) =>
    processes.run(task, input).catch((error) => error instanceof Error && error.message)
  );
  assert.deepEqual(await Promise.all(outcomes), [
    'The model failed.',
    'Worker exited unexpectedly',
    'next',
  ]);
});

test('calls share one download, which is tried again only if it failed', async (t) => {
  const processes = createModelProcesses('');
  t.after(processes.close);
  const prepare = t.mock.fn(() => Promise.resolve());
  prepare.mock.mockImplementationOnce(() => Promise.reject(new Error('offline')));
  const task = { module, prepare };

  await Promise.all([1, 2].map((input) => assert.rejects(processes.run(task, input), /offline/)));
  assert.deepEqual([await processes.run(task, 3), await processes.run(task, 4)], [3, 4]);
  assert.equal(prepare.mock.callCount(), 2);
});
