// @ts-check
// JavaScript, because Node loads a worker's file without the bundler or a TypeScript loader.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** @type {import('./recognitionPool').WorkerOptions} */
const { modelPath, sessionOptions, classIndexes } = workerData;
if (!parentPort) throw new Error('recognitionWorker must run in a worker thread');

const session = await InferenceSession.create(modelPath, sessionOptions);

/** @param {import('./recognitionPool').ModelInput} input */
async function runModel({ planes, shape }) {
  const [output] = Object.values(await session.run({ x: new Tensor('float32', planes, shape) }));
  if (!output) throw new Error('The recognition model returned no output tensor');
  const [, sliceCount = 0, classCount = 0] = output.dims;
  const { data } = output;
  return Array.from({ length: sliceCount }, (_, sliceIndex) =>
    classIndexes.map((classIndex) => data[sliceIndex * classCount + classIndex]),
  );
}

for await (const [input] of on(parentPort, 'message')) {
  parentPort.postMessage(await runModel(input));
}
