import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { InferenceSession } from 'onnxruntime-node';
import { sum } from './geometry';

/** The build copies this file into the bundle's directory. */
export const WORKER_PATH = join(__dirname, 'recognitionWorker.mjs');

export interface WorkerOptions {
  modelPath: string;
  sessionOptions: InferenceSession.SessionOptions;
  /** The output classes whose probabilities a worker returns. */
  classIndexes: number[];
}

export interface ModelInput {
  planes: Float32Array;
  shape: number[];
}

/** For each slice of the input, the probability of each of `classIndexes`. */
type ModelOutput = number[][];

interface Job {
  inputSize: number;
  resolve: (output: ModelOutput) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that runs the recognition model on the least busy of `workerCount` threads.
 * The model's layers are too small to keep several cores busy within one run.
 */
export function createRecognitionPool(workerCount: number, workerData: WorkerOptions) {
  /** A worker answers its jobs in order. */
  const jobsByWorker = new Map<Worker, Job[]>();

  function startWorker(): void {
    const worker = new Worker(WORKER_PATH, { workerData, execArgv: [] });
    const jobs: Job[] = [];
    jobsByWorker.set(worker, jobs);
    worker.on('message', (output: ModelOutput) => {
      jobs.shift()?.resolve(output);
      if (jobs.length === 0) worker.unref();
    });
    worker.on('error', (error) => {
      jobsByWorker.delete(worker);
      for (const job of jobs) job.reject(error);
    });
    // An idle worker must not keep the process alive.
    worker.unref();
  }

  function startMissingWorkers(): void {
    while (jobsByWorker.size < workerCount) startWorker();
  }

  startMissingWorkers();
  return function runRecognition(input: ModelInput): Promise<ModelOutput> {
    startMissingWorkers();
    const getBacklog = ([, jobs]: [Worker, Job[]]) => sum(jobs.map(({ inputSize }) => inputSize));
    const [worker, jobs] = [...jobsByWorker].reduce((a, b) =>
      getBacklog(b) < getBacklog(a) ? b : a,
    );
    worker.ref();
    worker.postMessage(input);
    return new Promise((resolve, reject) => {
      jobs.push({ inputSize: input.planes.length, resolve, reject });
    });
  };
}
