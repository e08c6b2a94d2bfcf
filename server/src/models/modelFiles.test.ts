import assert from 'node:assert/strict';
import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { ensureModelFiles } from './modelFiles.ts';

import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';

const WEIGHTS = randomBytes(200_000);
const MODEL = {
  repository: 'maker/model',
  revision: 'abc123',
  files: { 'onnx/model.onnx': hash('sha256', WEIGHTS) },
};

const sendWhole = (response: ServerResponse) => response.end(WEIGHTS);
const sendHalf = (response: ServerResponse, then?: () => void) =>
  response.writeHead(200, { 'content-length': WEIGHTS.length }).write(WEIGHTS.subarray(1e5), then);

async function setUp(t: TestContext) {
  const hub = { requests: [] as unknown[], answer: sendWhole as (r: ServerResponse) => unknown };
  const server = createServer(({ url }, response) => {
    hub.requests.push(url);
    hub.answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const modelsDir = await fs.mkdtempDisposable(join(tmpdir(), 'evenbrief-models-'));
  t.after(() => server.close().closeAllConnections());
  t.after(modelsDir.remove);

  const folder = join(modelsDir.path, MODEL.repository);
  const progress: string[] = [];
  const options = {
    modelsDir: modelsDir.path,
    hubUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    report: (line: string) => void progress.push(line),
    signal: t.signal,
  };
  return { hub, folder, file: join(folder, 'onnx/model.onnx'), progress, options };
}

test('a file is downloaded once, from its revision, with progress', async (t) => {
  const { hub, file, progress, options } = await setUp(t);
  await ensureModelFiles(MODEL, options);
  await ensureModelFiles(MODEL, options);

  assert.deepEqual(hub.requests, ['/maker/model/resolve/abc123/onnx/model.onnx']);
  assert.deepEqual(await fs.readFile(file), WEIGHTS);
  assert.match(progress.join('\n'), /^Downloading \S+: 0 of 1 MB\nDownloaded \S+$/);
});

test('a refused, cut, altered or stopped download leaves nothing, and the next one works', async (t) => {
  const { hub, folder, file, options } = await setUp(t);
  const stop = new AbortController();
  const faults: [RegExp, typeof hub.answer][] = [
    [/model\.onnx: HTTP 404/, (response) => response.writeHead(404).end()],
    [/Could not download/, (response) => sendHalf(response, () => response.destroy())],
    [/wrong checksum/, (response) => response.end('<html>Sign in to this network</html>')],
    [/aborted/, (response) => sendHalf(response, () => stop.abort())],
  ];
  for (const [message, answer] of faults) {
    hub.answer = answer;
    await assert.rejects(ensureModelFiles(MODEL, { ...options, signal: stop.signal }), message);
    assert.deepEqual(await fs.readdir(folder), []);
  }

  hub.answer = sendWhole;
  await ensureModelFiles(MODEL, options);
  assert.deepEqual(await fs.readFile(file), WEIGHTS);
});

test('what a killed server left is mended, and a download in progress is left alone', async (t) => {
  const { folder, file, options } = await setUp(t);
  for (const name of ['onnx', 'converting-old', 'partial-old', 'partial-busy']) {
    await fs.mkdir(join(folder, name), { recursive: true });
    await fs.writeFile(join(folder, name, 'model.onnx'), WEIGHTS.subarray(0, 1000));
    if (name.endsWith('old')) await fs.utimes(join(folder, name, 'model.onnx'), 0, 0);
    await fs.utimes(join(folder, name), 0, 0);
  }

  await ensureModelFiles(MODEL, options);
  assert.deepEqual(await fs.readFile(file), WEIGHTS);
  assert.deepEqual(await fs.readdir(folder), ['onnx', 'partial-busy']);
});

test('two servers can download into one folder at once', async (t) => {
  const { file, options } = await setUp(t);
  await Promise.all([ensureModelFiles(MODEL, options), ensureModelFiles(MODEL, options)]);
  assert.deepEqual(await fs.readFile(file), WEIGHTS);
});
