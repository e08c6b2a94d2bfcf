import { Piscina } from 'piscina';

export interface ModelThread {
  /** Calls the default export of the module at `task` with `input`. Calls take turns. */
  run<Output>(task: URL, input: unknown): Promise<Output>;
  close(): Promise<void>;
}

/**
 * ONNX Runtime blocks the thread that calls it, which would stall the API and job heartbeats. All
 * in-process models share this one thread, which starts on first use.
 */
export function createModelThread(modelsDir: string): ModelThread {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    atomics: 'disabled',
    workerData: { modelsDir },
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  return {
    run: (task, input) => pool.run(input, { filename: task.href }),
    close: () => pool.close({ force: true }),
  };
}
