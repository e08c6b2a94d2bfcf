/** A model's task that fails, dies or blocks when told to, and otherwise answers with its input. */
export default function obey(input: unknown): unknown {
  if (input === 'fail') throw new Error('The model failed.');
  if (input === 'die') process.kill(process.pid, 'SIGKILL');
  if (input === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return input;
}
