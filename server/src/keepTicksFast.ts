import { executionAsyncResource } from 'node:async_hooks';

const kept: object[] = [];

/**
 * After full collections with no tick pending, V8 forgets the shape of Node's tick objects, and
 * `process.nextTick` stays five times slower. That is a tenth of a request. One kept tick prevents it.
 */
export function keepTicksFast(): void {
  process.nextTick(() => kept.push(executionAsyncResource()));
}
