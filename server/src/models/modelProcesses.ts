import { availableParallelism } from 'node:os';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

import type { DownloadOptions } from './modelFiles.ts';
import type { InferenceSession } from 'onnxruntime-node';

/** Work that has processes of its own, so that it never waits in line behind another model. */
export interface ModelTask {
  /** The module whose default export does the work. */
  module: URL;
  /** How many processes may share the work. One unless given. */
  mostProcesses?: number;
  /** Ends the process after each call, which gives its memory back. */
  isOneOff?: boolean;
  /** Gets the model's files. Runs before the first call, and again only if it failed. */
  prepare?(options: DownloadOptions, processes: ModelProcesses): Promise<void>;
}

export interface ModelProcesses {
  run<Output>(task: ModelTask, input: unknown): Promise<Output>;
  /** Ends downloads and calls that are under way, which then fail. */
  close(): Promise<void>;
}

/** More cores gain little. Left to itself, ONNX Runtime takes all of the host's, allowed or not. */
export const MODEL_CORES = Math.min(availableParallelism(), 4);

/**
 * ONNX Runtime's options for a model that runs on several threads. By default they spin while they
 * wait for one another, which triples the CPU time when other work shares their cores.
 */
export const onThreads = (count: number): InferenceSession.SessionOptions => ({
  intraOpNumThreads: Math.min(MODEL_CORES, count),
  extra: { session: { intra_op: { allow_spinning: '0' } } },
});

const HUB_URL = 'https://huggingface.co';
const IDLE_PROCESS_MS = 30 * MINUTE_MS;

interface TaskPool {
  run(input: unknown): Promise<unknown>;
  close(): Promise<void>;
}

function openPool(task: ModelTask, options: DownloadOptions, processes: ModelProcesses): TaskPool {
  const { module, mostProcesses = 1, isOneOff = false } = task;
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [],
    env: { ...process.env, MODELS_DIR: options.modelsDir, ORT_DISABLE_TELEMETRY: '1' },
    minThreads: 0,
    maxThreads: mostProcesses,
    idleTimeout: IDLE_PROCESS_MS,
    isolateWorkers: isOneOff,
  });
  // The pool replaces a dead process only when it is handed a call. So calls wait here instead of
  // in its queue, and one that waits for a process that cannot start is failed.
  const inTurn = pLimit(mostProcesses);
  pool.on('error', () => pool.cancelPendingTasks());

  let preparing: Promise<void> | undefined;
  return {
    async run(input) {
      await (preparing ??= task.prepare?.(options, processes).catch((error: unknown) => {
        preparing = undefined;
        throw error;
      }));
      return inTurn(() => {
        options.signal.throwIfAborted();
        // An error arrives from another process as a plain object.
        return pool.run(input, { filename: module.href }).catch((error: Error) => {
          throw new Error(error.message, { cause: error });
        });
      });
    },
    close: async () => void (await Promise.allSettled([pool.destroy(), preparing])),
  };
}

/**
 * Runs the local models in child processes, which start on first use. ONNX Runtime blocks the
 * thread that calls it, and crashes Node if two threads of one process load it.
 */
export function createModelProcesses(
  modelsDir: string,
  report: DownloadOptions['report'] = (progress) => process.stderr.write(`${progress}\n`)
): ModelProcesses {
  const closing = new AbortController();
  const options = { modelsDir, hubUrl: HUB_URL, report, signal: closing.signal };
  const pools = new Map<ModelTask, TaskPool>();

  const processes: ModelProcesses = {
    async run<Output>(task: ModelTask, input: unknown) {
      closing.signal.throwIfAborted();
      const pool = pools.get(task) ?? openPool(task, options, processes);
      pools.set(task, pool);
      return (await pool.run(input)) as Output;
    },
    async close() {
      closing.abort();
      await Promise.all(pools.values().map((pool) => pool.close()));
    },
  };
  return processes;
}
